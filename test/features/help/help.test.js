import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { pressControl, renderApp, t } from '../../support/renderApp';

jest.useFakeTimers();

async function openHelp(regionCode) {
  const services = createFakeServices();
  services.localization.setRegionCode(regionCode);
  services.network.setOnline(false);
  await renderApp({ services });
  await pressControl(t('help.title'));
  return services;
}

test('a line of the device’s region is called with one tap', async () => {
  const services = await openHelp('DE');
  await pressControl(/^Call 116 016/);
  expect(services.linking.openedUrls).toEqual(['tel:116016']);
});

test('a region without lines gets general advice', async () => {
  await openHelp('JP');
  expect(await screen.findByText(t('help.generalAdvice'))).toBeOnTheScreen();
});

test('the region picker changes the lines', async () => {
  await openHelp('JP');
  await pressControl(new RegExp(t('help.changeRegion')));
  await pressControl('United States', 'radio');
  expect(await screen.findByRole('button', { name: /^Call 988/ })).toBeOnTheScreen();
});

test('a device that cannot call shows the number to dial', async () => {
  const services = await openHelp('DE');
  jest.spyOn(services.linking, 'openUrl').mockRejectedValue(new Error('no handler'));
  await pressControl(/^Call 112/);
  expect(screen.getByText(t('help.cannotCall', { number: '112' }))).toBeOnTheScreen();
});
