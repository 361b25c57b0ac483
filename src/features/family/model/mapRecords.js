import { createRecordId, RecordError } from '../../../core/records/createRecordRepository';
import { MAX_FIGURE_COUNT, MAX_SNAPSHOT_BYTE_COUNT } from './constants';
import { EMPTY_FIGURE } from './figureFields';
import { findFreePosition } from './placement';
import { createSnapshot } from './reading';

export const COLLECTION = 'maps';

/** Returns the summaries of the figures of a map, newest first. */
export const selectFigures = (summaries, mapId) =>
  summaries.filter((summary) => summary.mapId === mapId && summary.type === 'figure');

/** Throws when the map is gone, so that no child is written without it. */
async function listFigures(records, mapId) {
  await records.loadSummaries(COLLECTION, 1);
  const { summaries } = records.getSummaryStore(COLLECTION).getState();
  if (!summaries.some(({ id }) => id === mapId)) throw new RecordError('deleted', COLLECTION, mapId);
  return selectFigures(summaries, mapId);
}

/** `figureKey` outlives the record's id, which an undo replaces. */
function createFigure(mapId, fields, otherFigures) {
  const figure = { ...EMPTY_FIGURE, ...fields, type: 'figure', mapId, figureKey: createRecordId() };
  return { ...figure, ...findFreePosition(otherFigures, figure.generation) };
}

/** Creates a map that holds the user's own figure, and returns the map. */
export async function createMap(records, { title, selfName }) {
  const id = createRecordId();
  const selfFigure = createFigure(id, { name: selfName, isSelf: true }, []);
  const [map] = await records.saveMany(COLLECTION, [{ id, type: 'map', title }, selfFigure]);
  return map;
}

export async function deleteMap(records, mapId) {
  const children = (await records.listSummaries(COLLECTION)).filter((summary) => summary.mapId === mapId);
  await records.removeMany(COLLECTION, [mapId, ...children.map(({ id }) => id)]);
}

/** Returns the new figure, or false when the map is full. */
export async function addFigure(records, mapId, fields) {
  const figures = await listFigures(records, mapId);
  if (figures.length >= MAX_FIGURE_COUNT) return false;
  return records.save(COLLECTION, createFigure(mapId, fields, figures));
}

/** Writes only `changes`, so that fields edited meanwhile on another device stay. */
export async function updateFigure(records, { id, mapId }, changes) {
  const otherFigures = (await listFigures(records, mapId)).filter((figure) => figure.id !== id);
  return records.update(COLLECTION, id, ({ generation }) => {
    const isSameGeneration = (changes.generation ?? generation) === generation;
    return isSameGeneration ? changes : { ...changes, ...findFreePosition(otherFigures, changes.generation) };
  });
}

/** Stores `moves` (`{id, generation, x, y}`) in one write. */
export async function moveFigures(records, moves) {
  const movesById = new Map(moves.map((move) => [move.id, move]));
  const figures = await records.getMany(COLLECTION, [...movesById.keys()]);
  await records.saveMany(
    COLLECTION,
    figures.map((figure) => ({ ...figure, ...movesById.get(figure.id) })),
  );
}

/** Saves a deleted figure again under a new id, since its tombstone is final. */
export async function restoreFigure(records, figure) {
  await listFigures(records, figure.mapId);
  return records.save(COLLECTION, { ...figure, id: undefined });
}

/** Returns the snapshot, or false when sync has brought so many figures that it would be too large to sync. */
export async function saveSnapshot(records, { mapId, answers, reflection }) {
  const ids = (await listFigures(records, mapId)).map(({ id }) => id);
  const figures = await records.getMany(COLLECTION, ids);
  const snapshot = createSnapshot({ mapId, answers, reflection, figures });
  if (new TextEncoder().encode(JSON.stringify(snapshot)).length > MAX_SNAPSHOT_BYTE_COUNT) return false;
  return records.save(COLLECTION, snapshot);
}
