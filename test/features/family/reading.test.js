import { screen } from '@testing-library/react-native';
import { createSampleMapRecords } from '../../../dev/samples/maps';
import { enterText, pressControl, t } from '../../support/renderApp';
import { createErrorResponse, NO_RESPONSE, stubServer } from '../../support/stubServer';
import { openFamilyTab } from './support';

const REFLECTION = 'It sounds as if there is a little more room for you.';
const createReflectionResponse = () => ({ reflection: REFLECTION, safetyFlags: [] });
const rateOrder = (name, rating) => pressControl(new RegExp(`^${name}: ${rating} of 5`), 'radio');
const saveReading = () => pressControl(t('family.reading.save'));

async function enterReading(handleReflect = createReflectionResponse, tabOptions) {
  const { requests } = stubServer({ '/ai/reflect': handleReflect });
  const tab = await openFamilyTab(tabOptions);
  await pressControl(t('family.reading.start'));
  await rateOrder('Belonging', 4);
  await rateOrder('Hierarchy', 2);
  await rateOrder('Balance', 3);
  await enterText(t('family.reading.notes'), 'A quiet week. ');
  return { ...tab, requests };
}

async function requestReflection() {
  await pressControl(t('family.reflection.request'));
  await screen.findByText(REFLECTION);
}

describe('reading', () => {
  test('ratings start unanswered, and are required', async () => {
    const { readRecords } = await openFamilyTab();
    await pressControl(t('family.reading.start'));
    await saveReading();
    expect(screen.getAllByText(t('family.reading.unanswered'))).toHaveLength(3);
    expect(screen.getByText(t('family.reading.incomplete'))).toBeOnTheScreen();
    expect(readRecords('snapshot')).toEqual([]);
  });

  test('answers survive Back', async () => {
    await enterReading();
    await pressControl(t('common.back'));
    await pressControl(t('family.reading.start'));
    expect(await screen.findByRole('radio', { name: /^Belonging: 4/ })).toBeChecked();
    expect(screen.getByDisplayValue('A quiet week.')).toBeOnTheScreen();
  });

  test('each level has its own questions and answers', async () => {
    await enterReading();
    await pressControl(t('common.back'));
    await pressControl(t('family.levels.greater.shortName'), 'radio');
    await pressControl(t('family.reading.start'));
    expect(await screen.findByText(t('family.levels.greater.belonging'))).toBeOnTheScreen();
    expect(screen.getAllByText(t('family.reading.unanswered'))).toHaveLength(3);
  });

  test('a snapshot too large to sync is refused with a message, and its answers stay', async () => {
    const longTexts = { name: '😀'.repeat(40), role: '😀'.repeat(40), note: '😀'.repeat(160) };
    const [map, ...figures] = createSampleMapRecords({ figureCount: 120, snapshotCount: 0 });
    const maps = [map, ...figures.map((figure) => ({ ...figure, ...longTexts }))];
    await enterReading(createReflectionResponse, { maps });
    await saveReading();
    expect(screen.getByText(t('family.limits.figures', { limit: 60 }))).toBeOnTheScreen();
    expect(screen.getByDisplayValue('A quiet week.')).toBeOnTheScreen();
  });

  test('notes get the crisis check', async () => {
    await enterReading();
    await enterText(t('family.reading.notes'), 'I want to kill myself');
    expect(await screen.findByText(t('help.cardTitle'))).toBeOnTheScreen();
  });
});

describe('reflection', () => {
  test('the request holds the level, ratings and notes, and no figure', async () => {
    const { requests } = await enterReading();
    await requestReflection();
    expect(requests.map(({ body }) => body).filter(Boolean)).toEqual([
      { level: 'individual', belonging: 4, hierarchy: 2, balance: 3, notes: 'A quiet week.', language: 'en' },
    ]);
  });

  test('is saved with the answers that it was written for', async () => {
    const { readRecords } = await enterReading();
    await requestReflection();
    await saveReading();
    expect(readRecords('snapshot')).toMatchObject([{ belonging: 4, aiReflection: REFLECTION }]);
  });

  test.each([
    ['a rating', () => rateOrder('Balance', 5)],
    ['the notes', () => enterText(t('family.reading.notes'), 'A loud week.')],
  ])('is left out after a change of %s', async (_description, changeAnswer) => {
    const { readRecords } = await enterReading();
    await requestReflection();
    await changeAnswer();
    expect(screen.getByText(t('family.reflection.outdated'))).toBeOnTheScreen();
    await saveReading();
    expect(readRecords('snapshot')).toMatchObject([{ aiReflection: null }]);
  });

  test.each([
    [
      'failed',
      () => createErrorResponse('ai_unavailable', 502),
      () => screen.findByText(t('ai.errors.failed.title')),
    ],
    ['pending', () => NO_RESPONSE, () => screen.findByLabelText(t('family.reflection.pending'))],
  ])('a %s request does not stop saving', async (_description, handleReflect, waitForState) => {
    const { readRecords } = await enterReading(handleReflect);
    await pressControl(t('family.reflection.request'));
    await waitForState();
    await saveReading();
    expect(readRecords('snapshot')).toMatchObject([{ notes: 'A quiet week.', aiReflection: null }]);
  });
});

describe('history', () => {
  async function openHistory() {
    const tab = await openFamilyTab({ snapshotCount: 6 });
    await pressControl(t('family.history.title'));
    return tab;
  }

  test('the chart describes the selected level only', async () => {
    await openHistory();
    expect(await screen.findByRole('img', { name: /^Belonging went from 2 to 4/ })).toBeOnTheScreen();
    await pressControl(t('family.levels.transgenerational.shortName'), 'radio');
    expect(screen.getByRole('img', { name: /^Belonging went from 3 to 3/ })).toBeOnTheScreen();
  });

  test('compares any two readings from earlier to later, whichever is chosen first', async () => {
    await openHistory();
    await pressControl(t('family.history.compare'));
    await pressControl(/Belonging 4 · Hierarchy 4/, 'checkbox');
    await pressControl(/Belonging 3 · Hierarchy 1/, 'checkbox');
    await pressControl(t('family.history.compare'));
    expect(await screen.findByText('Very unsettled (1) → Fairly settled (4)')).toBeOnTheScreen();
  });

  test('deletes a reading', async () => {
    const { readRecords } = await openHistory();
    await pressControl(/Belonging 4 · Hierarchy 4/);
    await pressControl(t('common.delete'));
    await pressControl(t('common.delete'));
    expect(readRecords('snapshot')).toHaveLength(5);
  });
});
