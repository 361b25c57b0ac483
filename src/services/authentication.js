import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

async function hasPasscode() {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function authenticate({ promptMessage, cancelLabel }) {
  const result = await authenticateAsync({ promptMessage, cancelLabel, disableDeviceFallback: false });
  if (result.success) return 'success';
  if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
  // 'no_passcode' releases the lock, and on iOS 'not_enrolled' refers to biometrics only,
  // so the error code is not evidence enough.
  return (await hasPasscode()) ? 'failed' : 'no_passcode';
}

export const authentication = { hasPasscode, authenticate };
