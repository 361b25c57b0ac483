import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp, t } from '../support/renderApp';

jest.useFakeTimers();

async function launchWithFailingReads() {
  const services = await createTestServices();
  const entriesBefore = new Map(services.storage.entries);
  services.storage.failReads(new Error('read failed'));
  await renderApp({ services });
  return { services, entriesBefore };
}

test('a failed read at launch shows an error and overwrites nothing', async () => {
  const { services, entriesBefore } = await launchWithFailingReads();
  expect(screen.getByText(t('common.failures.launch.title'))).toBeOnTheScreen();
  expect(services.storage.entries).toEqual(entriesBefore);
});

test('a retry after a failed launch opens the app', async () => {
  const { services } = await launchWithFailingReads();
  services.storage.failReads(null);
  await pressControl(t('common.retry'));
  expect(await screen.findByText(t('analysis.headline'))).toBeOnTheScreen();
});

test('a screen that crashes is replaced by a retry that reopens the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const reportWithoutQuotes = { score: 10, band: 'low', dominantPattern: 'none' };
  await renderApp({ records: { reports: [reportWithoutQuotes] } });
  await pressControl(/^No pattern found/);
  await screen.findByText(t('common.failures.crash.title'));
  await pressControl(t('common.retry'));
  expect(await screen.findByText(t('analysis.headline'))).toBeOnTheScreen();
  consoleError.mockRestore();
});
