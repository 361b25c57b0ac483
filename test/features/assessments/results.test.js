import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCompletedAttempt, createSampleAttempts } from '../../../dev/samples/attempts';
import { pressControl, t } from '../../support/renderApp';
import { openArea, readStoredAttempts, renderTests } from './support';

jest.useFakeTimers();

const AREA = 'reasoning';
const createResult = (itemScore, date = new Date()) => createCompletedAttempt(AREA, () => itemScore, date);
const OLD_RESULT = createResult(4, new Date(2020, 0, 15));

test('the list finds a last score that is older than the first page', async () => {
  const otherAttempts = createSampleAttempts(240).filter(({ area }) => area !== AREA);
  await renderTests([...otherAttempts, OLD_RESULT]);
  expect(await screen.findByRole('button', { name: /^Reasoning, 50 out of 100, .*2020/ })).toBeOnTheScreen();
});

test('a double tap on an area creates one attempt', async () => {
  const { services } = await renderTests();
  const row = await screen.findByRole('button', { name: /^Reasoning/ });
  await act(async () => [row, row].forEach((element) => fireEvent.press(element)));
  await screen.findByText('1 of 20');
  expect(readStoredAttempts(services)).toHaveLength(1);
});

test('a result shows its change since the previous one', async () => {
  await renderTests([createResult(7), OLD_RESULT]);
  await openArea(AREA);
  expect(await screen.findByText('+50 since last time')).toBeOnTheScreen();
});

test.each([
  ['manipulation_honesty', [6, 6, 6, 2], 1],
  ['relationship_patterns', [6, 2, 6, 6], 1],
  ['manipulation_honesty', [2, 2, 2, 4], 0],
])('%s with item scores %j has %i links to help', async (area, itemScores, expectedCount) => {
  await renderTests([createCompletedAttempt(area, (index) => itemScores[index], new Date())]);
  await openArea(area);
  await screen.findByText(t('common.notDiagnosis'));
  expect(screen.queryAllByText(t('assessments.result.helpTitle'))).toHaveLength(expectedCount);
});

test('the history of an area has its trend and no other area', async () => {
  await renderTests([createResult(7), OLD_RESULT, ...createSampleAttempts(1)]);
  await openArea(AREA);
  await pressControl(t('assessments.result.seeTrend'));
  expect(await screen.findByLabelText(/oldest first: 50 \(.*2020\), 100 \(Today\)/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /out of 100/ })).toHaveLength(2);
});

describe('without premium', () => {
  test('an area opens the paywall and creates no attempt', async () => {
    const { services } = await renderTests([], { isPremium: false });
    await openArea(AREA);
    expect(await screen.findByRole('button', { name: t('common.close') })).toBeOnTheScreen();
    expect(readStoredAttempts(services)).toEqual([]);
  });

  test('the test starts once the paywall closes with a subscription', async () => {
    const { services } = await renderTests([], { isPremium: false });
    await openArea(AREA);
    await act(() => services.billing.grantSubscription());
    await pressControl(t('common.close'));
    expect(await screen.findByText('1 of 20')).toBeOnTheScreen();
  });

  test('a result in history stays readable', async () => {
    await renderTests([createResult(4)], { isPremium: false });
    await pressControl(t('assessments.history.title'));
    await openArea(AREA);
    expect(await screen.findByLabelText('50 out of 100')).toBeOnTheScreen();
  });
});
