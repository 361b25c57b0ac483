import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Paragraph } from '../../../ui/Paragraph';
import { Column, Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { GENERATIONS } from '../model/constants';

export function GenerationPicker({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isLimitShown, setIsLimitShown] = useState(false);

  function renderOption(generation) {
    const isSelected = generation === value;
    const label = t(`family.generations.${generation}`);
    return (
      <Touchable
        key={generation}
        role="radio"
        aria-checked={isSelected}
        label={label}
        style={[styles.option, isSelected && styles.selected]}
        onPress={() => {
          setIsLimitShown(false);
          onChange(generation);
        }}
      >
        <Text variant="label" weight="bold" align="center" color={isSelected ? 'onPrimary' : 'textSecondary'}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column gap="sm">
      <Paragraph aria-hidden variant="label" weight="bold" style={styles.label}>
        {t('family.figure.generation')}
      </Paragraph>
      <Inline wraps role="radiogroup" aria-label={t('family.figure.generation')}>
        {GENERATIONS.map(renderOption)}
        <Button
          label={t('family.figure.earlierGeneration')}
          icon="add"
          variant="tinted"
          isSmall
          style={styles.earlier}
          onPress={() => setIsLimitShown(true)}
        />
      </Inline>
      {isLimitShown && <Banner color="moderate" message={t('family.limits.generation')} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { paddingHorizontal: SPACING.md },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  earlier: { flexGrow: 1 },
  selected: { backgroundColor: colors.primary },
}));
