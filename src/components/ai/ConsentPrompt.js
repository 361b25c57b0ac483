import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../../core/CoreContext';
import { Sheet } from '../Sheet';
import { ConsentButtons, ConsentDetails } from './ConsentDetails';

const RequestConsentContext = createContext(null);

/** Returns `requestConsent()`, which asks unless consent is given and resolves with whether it is. */
export function useRequestConsent() {
  return useContext(RequestConsentContext);
}

export function ConsentPromptProvider({ children }) {
  const { t } = useTranslation();
  const { settings } = useCore();
  const [resolveFunctions, setResolveFunctions] = useState([]);

  const requestConsent = useCallback(
    async () =>
      settings.get().aiConsent ||
      new Promise((resolve) => setResolveFunctions((others) => [...others, resolve])),
    [settings],
  );

  function answerPrompt(isAllowed) {
    if (isAllowed) settings.setAiConsent(true);
    resolveFunctions.forEach((resolve) => resolve(isAllowed));
    setResolveFunctions([]);
  }

  return (
    <RequestConsentContext value={requestConsent}>
      {children}
      <Sheet
        isOpen={resolveFunctions.length > 0}
        title={t('ai.consent.title')}
        footer={<ConsentButtons onAnswer={answerPrompt} />}
        onClose={() => answerPrompt(false)}
      >
        <ConsentDetails />
      </Sheet>
    </RequestConsentContext>
  );
}
