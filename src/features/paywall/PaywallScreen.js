import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Screen } from '../../components/Screen';
import { useGoBack } from '../../components/useGoBack';
import { useCore } from '../../core/CoreContext';
import { useFormatters } from '../../core/i18n/useFormatters';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Intro } from '../../ui/Intro';
import { Benefits } from './Benefits';
import { PlanCard } from './PlanCard';
import { useStoreRequest } from './useStoreRequest';

const NOTICE_STYLES = {
  cancelled: { icon: 'info', color: 'primary' },
  nothingToRestore: { icon: 'info', color: 'primary' },
  unavailable: { icon: 'alert', color: 'moderate' },
  failed: { icon: 'alert', color: 'danger' },
};

function SubscribedScreen({ entitlement: { inTrial, expiresAt }, onDone }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const message =
    expiresAt &&
    t(inTrial ? 'paywall.subscribed.trial' : 'settings.plan.activeUntil', {
      date: formatDate(expiresAt, 'day'),
      time: formatDate(expiresAt, 'time'),
    });
  return (
    <Screen
      title={t('paywall.title')}
      leading="close"
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <EmptyState icon="crown" title={t('paywall.subscribed.title')} message={message} />
      <Benefits />
    </Screen>
  );
}

function OfferScreen({ reason, entitlement, storeRequest: { pendingRequest, notice, runRequest } }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  // The offer must not change when the purchase sets `expiresAt` and the screen slides away.
  const [endedAt] = useState(entitlement.expiresAt);

  useEffect(() => {
    if (notice) scrollRef.current?.scrollTo({ y: 0 });
  }, [notice]);

  const getButtonProps = (requestName) => ({
    isBusy: pendingRequest === requestName,
    isDisabled: pendingRequest !== null && pendingRequest !== requestName,
    onPress: () => runRequest(requestName),
  });

  return (
    <Screen
      title={t('paywall.title')}
      leading="close"
      scrollRef={scrollRef}
      footer={
        <>
          <Button
            label={t(endedAt ? 'paywall.subscribe' : 'paywall.startTrial')}
            {...getButtonProps('purchase')}
          />
          <Button label={t('paywall.restore')} variant="text" isSmall {...getButtonProps('restore')} />
        </>
      }
    >
      {notice && (
        <Banner
          {...NOTICE_STYLES[notice]}
          title={t(`paywall.notices.${notice}.title`)}
          message={t(`paywall.notices.${notice}.message`)}
        />
      )}
      <Intro title={t(`paywall.headlines.${reason}`)} message={t('paywall.alwaysFree')} />
      <PlanCard endedAt={endedAt} />
      <Benefits />
    </Screen>
  );
}

/** `route.params.reason` chooses the headline; see `useRequirePremium`. */
export function PaywallScreen({ route }) {
  const goBack = useGoBack();
  const { entitlement, isPremium } = useStore(useCore().subscription.store);
  const storeRequest = useStoreRequest();
  if (isPremium && !storeRequest.pendingRequest) {
    return <SubscribedScreen entitlement={entitlement} onDone={goBack} />;
  }
  const reason = route.params?.reason ?? 'general';
  return <OfferScreen reason={reason} entitlement={entitlement} storeRequest={storeRequest} />;
}
