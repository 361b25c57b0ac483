import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSampleReports } from '../../dev/samples/reports';
import { pressControl, renderApp, t } from '../support/renderApp';

jest.useFakeTimers();

test('a double tap on Back leaves one screen', async () => {
  await renderApp({ records: { reports: createSampleReports(1) } });
  await pressControl(t('common.seeAll'));
  await pressControl(new RegExp(t('toxicity.patterns.guilt_tripping')));
  await screen.findByText(t('toxicity.mainPattern'));
  const backButton = screen.getByRole('button', { name: t('common.back') });

  await act(async () => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

  expect(screen.getByRole('heading', { name: t('analysis.list.title') })).toBeOnTheScreen();
});
