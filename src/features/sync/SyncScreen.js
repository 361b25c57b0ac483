import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordStateScreen } from '../../components/LoadStates';
import { PendingDeletionBanner } from '../../components/PendingDeletionBanner';
import { Screen } from '../../components/Screen';
import { useRequirePremium } from '../../components/usePremium';
import { useCore } from '../../core/CoreContext';
import { useSetting } from '../../core/settings/useSetting';
import { useSyncStatus } from '../../core/sync/useSync';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { SectionTitle } from '../../ui/SectionTitle';
import { ConfirmationSheets } from './ConfirmationSheets';
import { DeviceList } from './DeviceList';
import { ManagementRows } from './ManagementRows';
import { SyncCodeSheet } from './SyncCodeSheet';
import { SyncIntroduction } from './SyncIntroduction';
import { SyncStatusCard } from './SyncStatusCard';
import { useDeviceAuthentication } from './useDeviceAuthentication';
import { useSyncCommand } from './useSyncCommand';
import { useVisibleCode } from './useVisibleCode';

function LoadedSyncScreen({ navigation }) {
  const { t } = useTranslation();
  const { sync } = useCore();
  const hasCode = useSyncStatus('hasCode');
  const isEnabled = useSetting('syncEnabled') && hasCode;
  const requirePremium = useRequirePremium();
  const { authenticateUser, noPasscodeSheet } = useDeviceAuthentication();
  const { runCommand, isBusy } = useSyncCommand();
  const { visibleCode, showCode, hideCode } = useVisibleCode();
  const [confirmationName, setConfirmationName] = useState(null);

  /** Shows the code that `command` resolves with, if any. */
  const runAuthenticated = (command) =>
    runCommand(async () => {
      if (await authenticateUser()) await showCode(command);
    });

  async function runPremiumCommand(command) {
    if (await requirePremium('sync')) runAuthenticated(command);
  }

  async function openJoinScreen() {
    if (await requirePremium('sync')) navigation.navigate('SyncJoin');
  }

  const footer = !isEnabled && (
    <>
      <Button
        label={t(hasCode ? 'sync.setup.resume' : 'sync.setup.start')}
        isBusy={isBusy}
        onPress={() => runPremiumCommand(hasCode ? sync.turnOn : sync.startGroup)}
      />
      <Button label={t('sync.join.title')} variant="tinted" onPress={openJoinScreen} />
    </>
  );

  return (
    <Screen title={t('sync.title')} footer={footer}>
      <PendingDeletionBanner />
      {isEnabled ? <SyncStatusCard /> : <SyncIntroduction hasCode={hasCode} />}
      <ManagementRows
        isEnabled={isEnabled}
        onShowCode={() => runAuthenticated(sync.getCode)}
        onStartGroup={() => runPremiumCommand(sync.startGroup)}
        onConfirm={setConfirmationName}
      />
      {isEnabled && <SectionTitle title={t('sync.devices.title')} />}
      {isEnabled && <DeviceList />}
      <Footnote>{t('sync.retention')}</Footnote>
      <ConfirmationSheets
        openName={confirmationName}
        onResetCode={() => runPremiumCommand(sync.resetCode)}
        onClose={() => setConfirmationName(null)}
      />
      <SyncCodeSheet code={visibleCode} onClose={hideCode} />
      {noPasscodeSheet}
    </Screen>
  );
}

export function SyncScreen({ navigation }) {
  const { t } = useTranslation();
  const { sync } = useCore();
  const isLoaded = useSyncStatus('isLoaded');
  const { isError, refetch } = useQuery({
    queryKey: ['syncStatusLoad'],
    async queryFn() {
      await sync.loadStatus();
      sync.requestSync();
      return null;
    },
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });

  if (isLoaded) return <LoadedSyncScreen navigation={navigation} />;
  return (
    <RecordStateScreen
      title={t('sync.title')}
      status={isError ? 'error' : 'loading'}
      onRetry={() => refetch()}
    />
  );
}
