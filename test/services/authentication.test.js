import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { authentication } from '../../src/services/authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const LABELS = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('hasPasscode maps the level %s to %s', async (level, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await authentication.hasPasscode()).toBe(expectedResult);
});

test('authenticates with the passcode as fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await authentication.authenticate(LABELS)).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({ ...LABELS, disableDeviceFallback: false });
});

test.each([
  ['user_cancel', 'SECRET', 'cancelled'],
  ['system_cancel', 'SECRET', 'cancelled'],
  ['app_cancel', 'SECRET', 'cancelled'],
  ['lockout', 'SECRET', 'failed'],
  ['not_enrolled', 'SECRET', 'failed'],
  ['not_enrolled', 'NONE', 'no_passcode'],
  ['passcode_not_set', 'NONE', 'no_passcode'],
])('maps the error %s at the level %s to %s', async (error, level, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await authentication.authenticate(LABELS)).toBe(expectedResult);
});
