import { createResultQueue } from './createResultQueue';

/** Like the Face ID prompt, `authenticate` makes `appState` inactive until it resolves. */
export function createFakeAuthentication({ appState }) {
  const results = createResultQueue();
  const authentication = {
    isPasscodeSet: true,
    defaultResult: 'success',
    prompts: [],
    setNextResult: results.add,
    setDefaultResult(result) {
      authentication.defaultResult = result;
    },
    setHasPasscode(isPasscodeSet) {
      authentication.isPasscodeSet = isPasscodeSet;
    },
    hasPasscode: async () => authentication.isPasscodeSet,
    async authenticate(prompt) {
      if (!authentication.isPasscodeSet) return 'no_passcode';
      authentication.prompts.push(prompt);
      appState.setState('inactive');
      try {
        return await results.takeNext(() => authentication.defaultResult);
      } finally {
        if (appState.getState() === 'inactive') appState.setState('active');
      }
    },
  };
  return authentication;
}

export function createFakeScreenPrivacy() {
  const screenPrivacy = {
    isEnabled: false,
    async setEnabled(isEnabled) {
      screenPrivacy.isEnabled = isEnabled;
    },
  };
  return screenPrivacy;
}
