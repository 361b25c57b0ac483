import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsPremium } from '../../components/usePremium';
import { Banner } from '../../ui/Banner';
import { Illustration } from '../../ui/Illustration';
import { Intro } from '../../ui/Intro';
import { Row, RowGroup } from '../../ui/Row';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/tokens';

const BENEFITS = [
  { name: 'encrypted', icon: 'lock', color: 'low' },
  { name: 'code', icon: 'key', color: 'primary' },
  { name: 'local', icon: 'phone', color: 'violet' },
];

/** The top of the screen while sync is off. `hasCode` is true when it was on before. */
export function SyncIntroduction({ hasCode }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <>
      <Column style={styles.illustration}>
        <Illustration icon="cloud" />
      </Column>
      <Intro
        title={t(hasCode ? 'sync.setup.offTitle' : 'sync.setup.title')}
        message={t(hasCode ? 'sync.setup.offMessage' : 'sync.setup.message')}
      />
      {!isPremium && (
        <Banner icon="crown" title={t('sync.setup.premiumTitle')} message={t('sync.setup.premiumMessage')} />
      )}
      {!hasCode && (
        <RowGroup>
          {BENEFITS.map(({ name, ...tile }) => (
            <Row
              key={name}
              {...tile}
              title={t(`sync.setup.${name}Title`)}
              subtitle={t(`sync.setup.${name}Message`)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ illustration: { paddingVertical: SPACING.sm } });
