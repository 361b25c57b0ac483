import fc from 'fast-check';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { createRecordRepository } from '../../../src/core/records/createRecordRepository';

/** Writes key by key, and fails for good after `writeLimit` keys, as a killed process does. */
function createInterruptedStorage(storage, writeLimit) {
  let writeCount = 0;
  async function multiSet(entries) {
    for (const entry of entries) {
      writeCount += 1;
      if (writeCount > writeLimit) throw new Error('The process was killed');
      await storage.multiSet([entry]);
    }
  }
  return { ...storage, multiSet, setItem: (key, value) => multiSet([[key, value]]) };
}

const IDS = Array.from({ length: 30 }, (_, index) => `id-${index}`);
const operationArbitrary = fc.record({
  index: fc.nat(IDS.length - 1),
  score: fc.nat(100),
  isDeletion: fc.nat(15).map((value) => value === 0),
});

/** Runs `operations` until the process dies. Returns a restarted repository and the acknowledged scores. */
async function runUntilKilled(operations, writeLimit) {
  const storage = createFakeStorage();
  const repository = createRecordRepository({ storage: createInterruptedStorage(storage, writeLimit) });
  const acknowledgedScores = new Map();
  for (const { index, score, isDeletion } of operations) {
    const id = IDS[index];
    const fields = { id, score, original: 'text', createdAt: new Date(2026, index % 4, index + 1) };
    const [{ status }] = await Promise.allSettled([
      isDeletion ? repository.remove('rewrites', id) : repository.save('rewrites', fields),
    ]);
    if (status === 'fulfilled') acknowledgedScores.set(id, isDeletion ? undefined : score);
  }
  await Promise.allSettled([repository.get('rewrites', IDS[0])]);
  return { repository: createRecordRepository({ storage }), acknowledgedScores };
}

function assertAfterAnyKill(assertState) {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 40, maxLength: 80 });
  const property = fc.asyncProperty(operationsArbitrary, fc.nat(200), async (operations, writeLimit) =>
    assertState(await runUntilKilled(operations, writeLimit)),
  );
  return fc.assert(property, { seed: 20270111, numRuns: 150 });
}

const getScoresById = (items) => Object.fromEntries(items.map(({ id, score }) => [id, score]));

test('after a kill at any write, the stored records are the acknowledged ones', () =>
  assertAfterAnyKill(async ({ repository, acknowledgedScores }) => {
    expect(getScoresById(await repository.getMany('rewrites', IDS))).toEqual(
      Object.fromEntries(acknowledgedScores),
    );
  }));

test('after a kill at any write, the summaries match the records', () =>
  assertAfterAnyKill(async ({ repository }) => {
    expect(getScoresById(await repository.listSummaries('rewrites'))).toEqual(
      getScoresById(await repository.getMany('rewrites', IDS)),
    );
  }));

test('after a kill at any write, every stored record is queued for upload', () =>
  assertAfterAnyKill(async ({ repository }) => {
    const { records } = await repository.replication.readStored('rewrites', IDS);
    expect(await repository.replication.listUploads()).toEqual(
      expect.arrayContaining(records.map(({ id }) => ({ collection: 'rewrites', id }))),
    );
  }));
