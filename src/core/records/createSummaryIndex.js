import { createStore } from 'zustand/vanilla';
import { parseJsonObject } from '../utilities/parseJson';
import { createSummary, getPartitionMonth } from './collections';
import { readRecords } from './readRecords';
import { getIndexHeadKey, getPartitionKey, getRecordKey, listStoredIds } from './storageKeys';

const MAX_DIRTY_COUNT = 20;
const MONTH_BATCH_SIZE = 3;

function compareNewestFirst(left, right) {
  if (left.date === right.date) return left.id < right.id ? 1 : -1;
  return left.date < right.date ? 1 : -1;
}

/**
 * The summaries of one collection, stored in one partition a month.
 *
 * A save does not rewrite its partition. It lists the id as dirty in the small index head before the
 * record is written, and a dirty id's summary is derived from the record itself. The index therefore
 * matches the records wherever the process is killed. `compact` folds dirty ids into their partitions.
 *
 * The repository calls every asynchronous method from its task queue, so no two overlap.
 */
export function createSummaryIndex(storage, collection) {
  const store = createStore(() => ({ summaries: [], isLoaded: false, isComplete: false }));
  const partitions = new Map();
  /** @type {{months: string[], dirtyMonthsById: Record<string, string>} | null} */
  let head = null;
  let loadedMonthCount = 0;

  function mergeIntoPartition(month, summaries, records) {
    const changedIds = new Set(records.map((record) => record.id));
    const changedSummaries = records
      .map((record) => createSummary(collection, record))
      .filter((summary, index) => summary && getPartitionMonth(collection, records[index]) === month);
    const unchangedSummaries = summaries.filter((summary) => !changedIds.has(summary.id));
    partitions.set(month, [...changedSummaries, ...unchangedSummaries].sort(compareNewestFirst));
  }

  const createPartitionEntry = (month) => [
    getPartitionKey(collection, month),
    JSON.stringify(partitions.get(month)),
  ];

  async function writeHead(nextHead) {
    await storage.setItem(getIndexHeadKey(collection), JSON.stringify(nextHead));
    head = nextHead;
  }

  /** Recreates the head and every partition from the readable records. Writes nothing but the index. */
  async function rebuild() {
    const ids = await listStoredIds(storage, getRecordKey, collection);
    const { records } = await readRecords(storage, collection, ids);
    const recordsByMonth = new Map(head?.months.map((month) => [month, []]));
    for (const record of records.filter((candidate) => createSummary(collection, candidate))) {
      const month = getPartitionMonth(collection, record);
      if (!recordsByMonth.has(month)) recordsByMonth.set(month, []);
      recordsByMonth.get(month).push(record);
    }
    const months = [...recordsByMonth.keys()].sort().reverse();
    months.forEach((month) => mergeIntoPartition(month, [], recordsByMonth.get(month)));
    if (months.length > 0) await storage.multiSet(months.map(createPartitionEntry));
    await writeHead({ months, dirtyMonthsById: {} });
  }

  async function loadHead() {
    if (head) return;
    const json = await storage.getItem(getIndexHeadKey(collection));
    const storedHead = json === null ? { months: [], dirtyMonthsById: {} } : parseJsonObject(json);
    if (Array.isArray(storedHead?.months) && storedHead.dirtyMonthsById) head = storedHead;
    else await rebuild();
  }

  async function loadPartitions(months) {
    const missingMonths = months.filter((month) => !partitions.has(month));
    if (missingMonths.length === 0) return;
    const dirtyIds = Object.keys(head.dirtyMonthsById).filter((id) =>
      missingMonths.includes(head.dirtyMonthsById[id]),
    );
    const [entries, { records: dirtyRecords }] = await Promise.all([
      storage.multiGet(missingMonths.map((month) => getPartitionKey(collection, month))),
      readRecords(storage, collection, dirtyIds),
    ]);
    const values = new Map(entries);
    for (const month of missingMonths) {
      const summaries = parseJsonObject(values.get(getPartitionKey(collection, month)) ?? '[]');
      if (!Array.isArray(summaries)) return rebuild();
      mergeIntoPartition(month, summaries, dirtyRecords);
    }
  }

  /** Publishes the newest months that are in memory without a gap, so that a list never skips a month. */
  function publish() {
    const gapIndex = head.months.findIndex((month) => !partitions.has(month));
    loadedMonthCount = gapIndex === -1 ? head.months.length : gapIndex;
    const summaries = [].concat(
      ...head.months.slice(0, loadedMonthCount).map((month) => partitions.get(month)),
    );
    store.setState({ summaries, isLoaded: true, isComplete: gapIndex === -1 });
  }

  return {
    store,

    /** Loads the newest months until `minimumCount` summaries, or all of them, are published. */
    async load(minimumCount) {
      await loadHead();
      const batchSize = minimumCount === Infinity ? Infinity : MONTH_BATCH_SIZE;
      const isSatisfied = ({ isLoaded, isComplete, summaries }) =>
        isLoaded && (isComplete || summaries.length >= minimumCount);
      while (!isSatisfied(store.getState())) {
        await loadPartitions(head.months.slice(0, loadedMonthCount + batchSize));
        publish();
      }
    },

    /** Call before writing records. `changes` is `[{record, previousRecord}]`. */
    async markDirty(changes) {
      await loadHead();
      const dirtyMonthsById = { ...head.dirtyMonthsById };
      for (const { record, previousRecord } of changes) {
        const month = getPartitionMonth(collection, record) ?? getPartitionMonth(collection, previousRecord);
        if (month) dirtyMonthsById[record.id] = month;
      }
      if (Object.keys(dirtyMonthsById).length === Object.keys(head.dirtyMonthsById).length) return;
      const months = [...new Set([...head.months, ...Object.values(dirtyMonthsById)])].sort().reverse();
      const addedMonths = months.filter((month) => !head.months.includes(month));
      await writeHead({ months, dirtyMonthsById });
      addedMonths.forEach((month) => partitions.set(month, []));
    },

    /** Call after writing `records`. */
    applyChanges(records) {
      for (const month of new Set(records.map(({ id }) => head.dirtyMonthsById[id]))) {
        if (partitions.has(month)) mergeIntoPartition(month, partitions.get(month), records);
      }
      if (store.getState().isLoaded) publish();
    },

    needsCompaction: () => Object.keys(head.dirtyMonthsById).length >= MAX_DIRTY_COUNT,

    async compact() {
      const months = [...new Set(Object.values(head.dirtyMonthsById))];
      if (months.length === 0) return;
      await loadPartitions(months);
      await storage.multiSet(months.map(createPartitionEntry));
      await writeHead({ months: head.months, dirtyMonthsById: {} });
    },

    async rebuild() {
      await rebuild();
      publish();
    },
  };
}
