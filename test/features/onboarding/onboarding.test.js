import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { pressOnboardingButtons } from '../../support/onboarding';
import { pressControl, renderApp, t } from '../../support/renderApp';
import { stubServer } from '../../support/stubServer';

jest.useFakeTimers();

const readSettings = (services) => JSON.parse(services.storage.entries.get('settings'));

async function completeOnboarding(consentButtonKey) {
  const { services } = await renderApp({ services: createFakeServices() });
  await pressOnboardingButtons('common.continue', 'onboarding.acknowledge', consentButtonKey);
  await screen.findByRole('tab', { name: t('tabs.analyse') });
  return services;
}

test('preselects the first supported language of the system', async () => {
  const services = createFakeServices();
  services.localization.setLanguageCodes(['uk', 'pl', 'en']);
  await renderApp({ services });
  expect(screen.getByRole('radio', { name: 'Polski' })).toBeChecked();
});

test('"Allow" stores consent with its time', async () => {
  const services = await completeOnboarding('ai.consent.allow');
  expect(readSettings(services)).toMatchObject({
    disclaimerAck: true,
    aiConsent: true,
    consentAt: expect.any(String),
  });
});

test('the second tap of a double tap on "I understand" gives no consent', async () => {
  const { services } = await renderApp({ services: createFakeServices() });
  await pressOnboardingButtons('common.continue', 'onboarding.acknowledge');
  await pressControl(t('ai.consent.allow'));
  expect(readSettings(services)).toMatchObject({ isOnboarded: false, aiConsent: false });
});

test('"Not now" leads home without consent', async () => {
  const services = await completeOnboarding('ai.consent.decline');
  expect(readSettings(services)).toMatchObject({ isOnboarded: true, aiConsent: false, consentAt: null });
});

test('makes no request, even with consent', async () => {
  const { requests } = stubServer();
  await completeOnboarding('ai.consent.allow');
  expect(requests).toEqual([]);
});

test('the consent step names the configured provider', async () => {
  const { services } = await renderApp({ services: createFakeServices() });
  await pressOnboardingButtons('common.continue', 'onboarding.acknowledge');
  expect(await screen.findByText(new RegExp(services.config.aiProviderName))).toBeOnTheScreen();
});
