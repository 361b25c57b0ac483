import { createFakeStorage } from '../../../dev/fakes/storage';
import { createSampleMapRecords } from '../../../dev/samples/maps';
import { REFLECTION_NOTES_MAX_LENGTH } from '../../../src/core/ai/operations';
import { createRecordRepository } from '../../../src/core/records/createRecordRepository';
import { compareFigures } from '../../../src/features/family/model/compareFigures';
import { FIGURE_MAX_LENGTHS, MAX_FIGURE_COUNT } from '../../../src/features/family/model/constants';
import {
  addFigure,
  createMap,
  deleteMap,
  restoreFigure,
  saveSnapshot,
  updateFigure,
} from '../../../src/features/family/model/mapRecords';
import { createAnswers } from '../../../src/features/family/model/reading';

const ANSWERS = createAnswers('individual', { belonging: 2, hierarchy: 3, balance: 4 });

async function createSampleRepository(figureCount = 9) {
  const records = createRecordRepository({ storage: createFakeStorage() });
  const [map, ...figures] = await records.saveMany(
    'maps',
    createSampleMapRecords({ figureCount, snapshotCount: 0 }),
  );
  const takeSnapshot = (fields) => saveSnapshot(records, { mapId: map.id, answers: ANSWERS, ...fields });
  return { records, mapId: map.id, figures, takeSnapshot };
}

test('deleting a map deletes its figures and snapshots, and no other map', async () => {
  const { records, mapId, takeSnapshot } = await createSampleRepository();
  await takeSnapshot();
  const otherMap = await createMap(records, { title: 'In-laws', selfName: 'Me' });
  await deleteMap(records, mapId);
  const summaries = await records.listSummaries('maps');
  expect(summaries.map((summary) => summary.mapId ?? summary.id)).toEqual([otherMap.id, otherMap.id]);
});

test('writes no child for a deleted map', async () => {
  const { records, mapId, figures } = await createSampleRepository();
  await deleteMap(records, mapId);
  await expect(restoreFigure(records, figures[0])).rejects.toMatchObject({ code: 'deleted' });
});

test('adds the 60th figure and refuses the 61st', async () => {
  const { records, mapId } = await createSampleRepository(59);
  expect(await addFigure(records, mapId, { name: 'Ada' })).toMatchObject({ name: 'Ada' });
  expect(await addFigure(records, mapId, { name: 'Ben' })).toBe(false);
});

test('a figure that changes generation takes a free position there', async () => {
  const { records, figures } = await createSampleRepository();
  const { x } = await updateFigure(records, figures[1], { generation: 4 });
  expect(Math.abs(x - figures.find(({ generation }) => generation === 4).x)).toBeCloseTo(0.25);
});

test('a snapshot keeps the figures as they were', async () => {
  const { records, figures, takeSnapshot } = await createSampleRepository();
  const { id } = await takeSnapshot();
  await updateFigure(records, figures[1], { name: 'Lucy' });
  expect((await records.get('maps', id)).figures.map(({ name }) => name)).toContain('Lucía');
});

test('a comparison lists added, removed and changed figures', async () => {
  const { records, mapId, figures, takeSnapshot } = await createSampleRepository();
  const earlier = await takeSnapshot();
  await addFigure(records, mapId, { name: 'Ada' });
  await records.remove('maps', figures[2].id);
  await updateFigure(records, figures[1], { name: 'Lucy', excluded: true, x: 1 });
  expect(compareFigures(earlier.figures, (await takeSnapshot()).figures)).toMatchObject({
    added: [{ name: 'Ada' }],
    removed: [{ name: 'Elena' }],
    changed: [{ before: { name: 'Lucía' }, fields: ['name', 'excluded', 'position'] }],
  });
});

test('a restored figure compares as unchanged', async () => {
  const { records, figures, takeSnapshot } = await createSampleRepository();
  const earlier = await takeSnapshot();
  await records.remove('maps', figures[1].id);
  await restoreFigure(records, figures[1]);
  const later = await takeSnapshot();
  expect(compareFigures(earlier.figures, later.figures)).toEqual({ added: [], removed: [], changed: [] });
});

describe('with every text at its limit in four-byte characters', () => {
  const createText = (length) => '😀'.repeat(length);
  const fields = Object.fromEntries(
    Object.entries(FIGURE_MAX_LENGTHS).map(([name, length]) => [name, createText(length)]),
  );
  const answers = { ...ANSWERS, notes: createText(REFLECTION_NOTES_MAX_LENGTH) };
  const reflection = { answers, text: createText(2000), safetyFlags: ['self_harm', 'threat'] };

  async function takeLargeSnapshot(figureCount) {
    const { records, figures, takeSnapshot } = await createSampleRepository(figureCount);
    await records.saveMany(
      'maps',
      figures.map((figure) => ({ ...figure, ...fields, x: 0.1234, y: 0.1234 })),
    );
    return takeSnapshot({ answers, reflection });
  }

  test('a snapshot of 60 figures is under 90 KB', async () => {
    const snapshot = await takeLargeSnapshot(MAX_FIGURE_COUNT);
    expect(snapshot.figures).toHaveLength(MAX_FIGURE_COUNT);
    expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(90_000);
  });

  test('a snapshot of 120 figures is refused', async () => {
    expect(await takeLargeSnapshot(120)).toBe(false);
  });
});

test('a snapshot keeps all of 120 figures with short texts', async () => {
  const { takeSnapshot } = await createSampleRepository(120);
  expect((await takeSnapshot()).figures).toHaveLength(120);
});

test.each([
  ['a stored index', () => {}],
  ['a rebuilt index', (storage) => storage.entries.set('index:maps', 'corrupt')],
])('the first batch of %s holds the map and its figures', async (_description, changeStorage) => {
  const storage = createFakeStorage();
  await createRecordRepository({ storage }).saveMany('maps', createSampleMapRecords({ snapshotCount: 50 }));
  changeStorage(storage);
  const records = createRecordRepository({ storage });
  await records.loadSummaries('maps', 1);
  const { summaries } = records.getSummaryStore('maps').getState();
  expect(summaries.filter(({ type }) => type !== 'snapshot')).toHaveLength(10);
});
