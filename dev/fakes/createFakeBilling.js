import { BILLING_STORAGE_KEY, MONTHLY_PLAN_ID, TRIAL_DURATION_MS } from '../../src/core/billing/plans';
import { createEmitter } from '../../src/core/utilities/createEmitter';
import { createResultQueue } from './createResultQueue';

const SUBSCRIPTION_DURATION_MS = 30 * 24 * 60 * 60 * 1000;
const INITIAL_STATE = { expiresAt: null, isTrial: false };

function toEntitlement({ expiresAt, isTrial }) {
  const active = expiresAt !== null && Date.parse(expiresAt) > Date.now();
  return { active, productId: MONTHLY_PLAN_ID, expiresAt, inTrial: active && isTrial };
}

function createBillingError(code) {
  return Object.assign(new Error(`The simulated store request ended with code "${code}".`), { code });
}

/**
 * A simulated store. The first purchase grants the trial, and a later one a paid month.
 * An outcome is `success`, `cancelled` (the user refuses), `failed` or `unavailable`.
 */
export function createFakeBilling({ storage }) {
  const { subscribe, emit } = createEmitter();
  const outcomes = createResultQueue();

  async function readState() {
    const json = await storage.getItem(BILLING_STORAGE_KEY);
    return json === null ? INITIAL_STATE : JSON.parse(json);
  }

  async function saveState(state) {
    await storage.setItem(BILLING_STORAGE_KEY, JSON.stringify(state));
    const entitlement = toEntitlement(state);
    emit(entitlement);
    return entitlement;
  }

  function startPeriod(durationMs, isTrial) {
    return saveState({ expiresAt: new Date(Date.now() + durationMs).toISOString(), isTrial });
  }

  async function requestStore() {
    const outcome = await outcomes.takeNext(() => billing.outcome);
    if (outcome !== 'success') throw createBillingError(outcome);
  }

  const billing = {
    outcome: 'success',
    hasRestorablePurchase: false,
    purchasedPlanIds: [],
    onChange: subscribe,
    getEntitlement: async () => toEntitlement(await readState()),
    async purchase(planId) {
      if (planId !== MONTHLY_PLAN_ID) throw createBillingError('unavailable');
      await requestStore();
      billing.purchasedPlanIds.push(planId);
      const { expiresAt } = await readState();
      return expiresAt === null ? billing.grantTrial() : billing.grantSubscription();
    },
    async restore() {
      await requestStore();
      return billing.hasRestorablePurchase ? billing.grantSubscription() : billing.getEntitlement();
    },

    grantTrial: (durationMs = TRIAL_DURATION_MS) => startPeriod(durationMs, true),
    grantSubscription: (durationMs = SUBSCRIPTION_DURATION_MS) => startPeriod(durationMs, false),
    expire: () => startPeriod(-1, false),
    reset: () => saveState(INITIAL_STATE),
    /** Queues the outcome of the next `purchase` or `restore`. */
    setNextOutcome: outcomes.add,
    /** Sets the outcome of every `purchase` and `restore` without a queued one. */
    setOutcome(outcome) {
      billing.outcome = outcome;
    },
    setHasRestorablePurchase(hasRestorablePurchase) {
      billing.hasRestorablePurchase = hasRestorablePurchase;
    },
  };
  return billing;
}
