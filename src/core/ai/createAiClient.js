import { ApiError } from '../api/ApiError';
import { getRemainingCount, incrementUsage } from '../billing/quota';
import { linkAbortSignals } from '../utilities/linkAbortSignals';
import { AI_OPERATIONS } from './operations';

/** The only path by which text leaves the device for the AI provider. */
export function createAiClient({ api, settings, subscription }) {
  /** Tells whether premium or a free call of this month covers `operationName`. */
  function hasAccess(operationName) {
    if (subscription.isPremium()) return true;
    const { quotaName } = AI_OPERATIONS[operationName];
    return quotaName !== null && getRemainingCount(settings.get().freeUsage, quotaName, new Date()) > 0;
  }

  return {
    hasAccess,

    /** @param {keyof typeof AI_OPERATIONS} operationName */
    async request(operationName, fields, signal) {
      const { path, quotaName } = AI_OPERATIONS[operationName];
      if (!settings.get().aiConsent) throw new ApiError('consent_required');
      if (!hasAccess(operationName)) throw new ApiError('premium_required');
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
