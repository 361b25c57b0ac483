import { act, fireEvent, screen } from '@testing-library/react-native';
import { createOpenAttempt } from '../../../dev/samples/attempts';
import { completeAttempt } from '../../../src/features/assessments/attempts';
import { receiveRemoteRecords } from '../../support/receiveRemoteRecords';
import { pressControl, t } from '../../support/renderApp';
import { emitSliderEvent, openArea, readStoredAttempts, renderTests, selectAnswer } from './support';

jest.useFakeTimers();

const AREA = 'reasoning';
const findPosition = (number) => screen.findByText(`${number} of 20`);

async function openRun(answerCount) {
  const { services } = await renderTests([createOpenAttempt(AREA, answerCount)]);
  await openArea(AREA);
  await findPosition(answerCount + 1);
  return services;
}

function receiveRemoteAttempt(services, getRemoteAttempt) {
  return receiveRemoteRecords('attempts', readStoredAttempts(services).map(getRemoteAttempt));
}

test('a question starts unanswered, with Next disabled', async () => {
  await openRun(0);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByRole('button', { name: t('common.next') })).toBeDisabled();
});

test('releasing the slider at its resting middle value answers the question', async () => {
  const services = await openRun(0);
  await emitSliderEvent('slidingComplete', 4);
  expect(readStoredAttempts(services)[0].answers).toEqual([4]);
});

test('the steps of a drag are not saved', async () => {
  const services = await openRun(0);
  await emitSliderEvent('valueChange', 6);
  expect(readStoredAttempts(services)[0].answers).toEqual([]);
});

test('a run resumes at its first unanswered question after an app restart', async () => {
  const services = await openRun(2);
  await selectAnswer(7);
  screen.unmount();
  await renderTests([], { services });
  await openArea(AREA);
  expect(await findPosition(4)).toBeOnTheScreen();
});

test('Back shows the previous answer, and changing it keeps the later ones', async () => {
  const services = await openRun(2);
  await pressControl(t('common.back'));
  await pressControl(t('common.back'));
  expect(screen.getByRole('radio', { name: t('assessments.run.answers.3') })).toBeChecked();
  await selectAnswer(1);
  expect(readStoredAttempts(services)[0].answers).toEqual([1, 4]);
});

test('a failed write is shown, and its answer is saved with the next one', async () => {
  const services = await openRun(0);
  services.storage.failWrites(new Error('Disk full'));
  await selectAnswer(2);
  expect(await screen.findByText(t('common.saveFailed'))).toBeOnTheScreen();
  services.storage.failWrites(null);
  await pressControl(t('common.next'));
  await selectAnswer(6);
  expect(readStoredAttempts(services)[0].answers).toEqual([2, 6]);
});

test('a confirmed restart abandons the attempt and starts one with other questions', async () => {
  const services = await openRun(3);
  await pressControl(t('assessments.run.restart'));
  await pressControl(t('assessments.run.restart'));
  await findPosition(1);
  const [firstAttempt, secondAttempt] = readStoredAttempts(services);
  expect([firstAttempt.state, secondAttempt.state]).toEqual(['abandoned', 'in_progress']);
  expect(new Set([...firstAttempt.questionIds, ...secondAttempt.questionIds]).size).toBe(40);
});

test('the last answer leads to a stored result', async () => {
  const services = await openRun(19);
  await selectAnswer(5);
  await pressControl(t('assessments.run.finish'));
  await screen.findByText(t('common.notDiagnosis'));
  const [{ state, total }] = readStoredAttempts(services);
  expect(state).toBe('completed');
  expect(screen.getByLabelText(t('assessments.scoreLabel', { score: total }))).toBeOnTheScreen();
});

test('a double tap on the last button stores one result', async () => {
  const services = await openRun(19);
  await selectAnswer(5);
  const button = screen.getByRole('button', { name: t('assessments.run.finish') });
  await act(async () => [button, button].forEach((element) => fireEvent.press(element)));
  expect(readStoredAttempts(services)).toMatchObject([{ state: 'completed' }]);
});

test('a later answer from a device that was offline does not replace the result', async () => {
  const services = await openRun(19);
  const [run] = readStoredAttempts(services);
  await selectAnswer(5);
  await pressControl(t('assessments.run.finish'));
  await receiveRemoteRecords('attempts', [{ ...run, answers: [1] }]);
  expect(readStoredAttempts(services)).toMatchObject([{ state: 'completed' }]);
});

test('shows the result when another device completes the open attempt', async () => {
  const services = await openRun(3);
  const [run] = readStoredAttempts(services);
  await receiveRemoteRecords('attempts', [{ id: run.id, deleted: true }]);
  await receiveRemoteRecords('attempts', [
    { ...completeAttempt(run, Array(20).fill(4), new Date()), id: 'result', runId: run.id },
  ]);
  expect(await screen.findByLabelText('50 out of 100')).toBeOnTheScreen();
});

test('says so when another device restarts the open attempt', async () => {
  const services = await openRun(3);
  await receiveRemoteAttempt(services, (attempt) => ({ ...attempt, state: 'abandoned' }));
  expect(await screen.findByText(t('assessments.unfinished.abandoned'))).toBeOnTheScreen();
});

test('skips no question when another device replaces the attempt with fewer answers', async () => {
  const services = await openRun(8);
  await receiveRemoteAttempt(services, (attempt) => ({ ...attempt, answers: [1, 2] }));
  expect(await findPosition(3)).toBeOnTheScreen();
});
