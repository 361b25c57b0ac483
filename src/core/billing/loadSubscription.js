import { createStore } from 'zustand/vanilla';
import { DAY_MS, MONTHLY_PLAN_ID } from './plans';

const INACTIVE_ENTITLEMENT = { active: false, productId: MONTHLY_PLAN_ID, expiresAt: null, inTrial: false };
// setTimeout overflows at about 25 days, which is less than a monthly plan.
const MAX_TIMER_DELAY_MS = DAY_MS;

/** Keeps the Billing service's entitlement in a store, and ends premium at `expiresAt` without a restart. */
export async function loadSubscription({ billing, appState }, closeSignal) {
  const store = createStore(() => ({ entitlement: INACTIVE_ENTITLEMENT, isPremium: false }));
  let expiryTimer;

  function setEntitlement(entitlement) {
    const remainingMs = entitlement.expiresAt ? Date.parse(entitlement.expiresAt) - Date.now() : Infinity;
    const isPremium = entitlement.active && remainingMs > 0;
    store.setState({ entitlement, isPremium });
    clearTimeout(expiryTimer);
    if (isPremium && !closeSignal.aborted)
      expiryTimer = setTimeout(refresh, Math.min(remainingMs, MAX_TIMER_DELAY_MS));
    return entitlement;
  }

  /** When Billing does not answer, the last known entitlement holds until its own expiry. */
  async function refresh() {
    const previousEntitlement = store.getState().entitlement;
    const entitlement = await billing.getEntitlement().catch(() => previousEntitlement);
    // Closing a store's payment sheet starts a refresh, whose answer can be older than the purchase.
    if (store.getState().entitlement === previousEntitlement) setEntitlement(entitlement);
  }

  const unsubscribeFunctions = [
    billing.onChange(setEntitlement),
    appState.subscribe((state) => state === 'active' && refresh()),
  ];
  closeSignal.addEventListener('abort', () => {
    clearTimeout(expiryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  });
  await refresh();

  return {
    store,
    isPremium: () => store.getState().isPremium,
    purchase: () => billing.purchase(MONTHLY_PLAN_ID).then(setEntitlement),
    restore: () => billing.restore().then(setEntitlement),
  };
}
