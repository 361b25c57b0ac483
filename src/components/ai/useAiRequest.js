import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AI_OPERATIONS } from '../../core/ai/operations';
import { useCore } from '../../core/CoreContext';
import { detectSafetyFlags } from '../../core/safety/detectSafetyFlags';
import { useRequirePremium } from '../usePremium';
import { useRequestConsent } from './ConsentPrompt';

const NO_FLAGS = [];

/**
 * Runs one AI operation for a screen: crisis check, consent prompt, paywall, then the call.
 *
 * `send(fields)` resolves with the result, whose `safetyFlags` include the device's own, or with null when
 * the user declined or cancelled, the call failed (see `errorCode`), or a call is already under way.
 * Unmounting cancels the call.
 */
export function useAiRequest(operationName) {
  const { ai } = useCore();
  const requestConsent = useRequestConsent();
  const requirePremium = useRequirePremium();
  const controllerRef = useRef(null);
  const [safetyFlags, setSafetyFlags] = useState(NO_FLAGS);
  const mutation = useMutation({
    mutationFn: ({ fields, signal }) => ai.request(operationName, fields, signal),
  });
  const { reset: resetMutation } = mutation;

  const cancel = useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = null;
    resetMutation();
  }, [resetMutation]);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function requestWithAccess(fields, signal) {
    if (!(await requestConsent())) return null;
    if (!ai.hasAccess(operationName) && !(await requirePremium(operationName))) return null;
    if (signal.aborted) return null;
    // The mutation keeps the error, which the screen reads as `errorCode`.
    return mutation.mutateAsync({ fields, signal }).catch(() => null);
  }

  async function send(fields) {
    if (controllerRef.current) return null;
    const controller = new AbortController();
    controllerRef.current = controller;
    const localFlags = detectSafetyFlags(
      AI_OPERATIONS[operationName].textFields.map((name) => fields[name] ?? '').join('\n'),
    );
    setSafetyFlags(localFlags);

    const result = await requestWithAccess(fields, controller.signal);
    if (controllerRef.current === controller) controllerRef.current = null;
    if (!result) return null;
    const allFlags = [...new Set([...localFlags, ...result.safetyFlags])];
    setSafetyFlags(allFlags);
    return { ...result, safetyFlags: allFlags };
  }

  const errorCode = mutation.error && (mutation.error.code ?? 'internal');
  return {
    send,
    /** Stops the call in flight and clears the error. */
    cancel,
    isPending: mutation.isPending,
    errorCode: errorCode === 'cancelled' ? null : errorCode,
    safetyFlags,
  };
}
