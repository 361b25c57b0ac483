/**
 * A row of the dev panel.
 * @typedef {object} Control
 * @property {string} title
 * @property {string[]} options
 * @property {(option: string) => unknown} selectOption
 * @property {() => string | Promise<string>} [getSelectedOption] Absent when the options are actions.
 */

function createAiControl(aiStubUrl) {
  const url = `${aiStubUrl}/simulation`;
  return {
    title: 'AI provider',
    options: ['normal', 'healthy', 'threat', 'delay', 'refusal', 'error', 'offline'],
    selectOption: (mode) => fetch(url, { method: 'POST', body: JSON.stringify({ mode }) }),
    getSelectedOption: async () => (await (await fetch(url)).json()).mode,
  };
}

/** A control that switches a boolean. `options` holds the labels of true and false. */
export function createBooleanControl({ title, options, getValue, setValue }) {
  return {
    title,
    options,
    selectOption: (option) => setValue(option === options[0]),
    getSelectedOption: async () => options[(await getValue()) ? 0 : 1],
  };
}

function createBillingControls(billing) {
  const actions = {
    free: billing.reset,
    trial: billing.grantTrial,
    subscribed: billing.grantSubscription,
    expired: billing.expire,
  };
  return [
    {
      title: 'Subscription',
      options: Object.keys(actions),
      selectOption: (option) => actions[option](),
      async getSelectedOption() {
        const { active, inTrial, expiresAt } = await billing.getEntitlement();
        if (active) return inTrial ? 'trial' : 'subscribed';
        return expiresAt ? 'expired' : 'free';
      },
    },
    {
      title: 'Store response',
      options: ['success', 'cancelled', 'failed', 'unavailable'],
      selectOption: billing.setOutcome,
      getSelectedOption: () => billing.outcome,
    },
    createBooleanControl({
      title: 'Purchase to restore',
      options: ['exists', 'none'],
      getValue: () => billing.hasRestorablePurchase,
      setValue: billing.setHasRestorablePurchase,
    }),
  ];
}

/** @returns {Control[]} The controls that work on phones and in the browser. */
export function createCommonControls({ billing, aiStubUrl }) {
  return [...(aiStubUrl ? [createAiControl(aiStubUrl)] : []), ...createBillingControls(billing)];
}
