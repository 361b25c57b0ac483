import { ApiError } from '../api/ApiError';
import { getRemainingCount, incrementUsage } from '../billing/quota';
import { linkAbortSignals } from '../utilities/linkAbortSignals';
import { AI_OPERATIONS } from './operations';

/** The only path by which text leaves the device for the AI provider. */
export function createAiClient({ api, settings, subscription }) {
  function assertAllowed(quotaName) {
    const { aiConsent, freeUsage } = settings.get();
    if (!aiConsent) throw new ApiError('consent_required');
    const hasFreeCall = quotaName && getRemainingCount(freeUsage, quotaName, new Date()) > 0;
    if (!subscription.isPremium() && !hasFreeCall) throw new ApiError('premium_required');
  }

  return {
    /** @param {keyof typeof AI_OPERATIONS} operationName */
    async request(operationName, fields, signal) {
      const { path, quotaName } = AI_OPERATIONS[operationName];
      assertAllowed(quotaName);
      const isFreeCall = !subscription.isPremium();
      const controller = linkAbortSignals([signal]);
      const unsubscribe = settings.store.subscribe(({ aiConsent }) => !aiConsent && controller.abort());
      try {
        const body = { ...fields, language: settings.get().language };
        const result = await api.request('post', path, { body, signal: controller.signal });
        if (isFreeCall)
          settings.update({ freeUsage: incrementUsage(settings.get().freeUsage, quotaName, new Date()) });
        return result;
      } finally {
        unsubscribe();
        controller.unlink();
      }
    },
  };
}
