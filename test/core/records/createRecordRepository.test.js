import { createFakeStorage } from '../../../dev/fakes/storage';
import { createRecordRepository } from '../../../src/core/records/createRecordRepository';

const createRewrite = (fields) => ({ original: 'private words', score: 40, copied: 'none', ...fields });
const listPreviews = async (repository) =>
  (await repository.listSummaries('rewrites')).map(({ preview }) => preview);

let storage;
let repository;
const reopenRepository = () => createRecordRepository({ storage });

beforeEach(() => {
  storage = createFakeStorage();
  repository = reopenRepository();
});

describe('saving', () => {
  test('a saved record opens after a restart', async () => {
    const record = await repository.save('rewrites', createRewrite());
    expect(await reopenRepository().get('rewrites', record.id)).toEqual(record);
  });

  test('an edit is stamped later than the previous version when the clock went back', async () => {
    const record = await repository.save('rewrites', createRewrite());
    const edited = await createRecordRepository({ storage, getNowMs: () => 0 }).update(
      'rewrites',
      record.id,
      { score: 1 },
    );
    expect(Date.parse(edited.updatedAt)).toBe(Date.parse(record.updatedAt) + 1);
  });

  test('concurrent updates of one record both apply', async () => {
    const { id } = await repository.save('rewrites', createRewrite());
    await Promise.all([
      repository.update('rewrites', id, { score: 1 }),
      repository.update('rewrites', id, { copied: 'casual' }),
    ]);
    expect(await repository.get('rewrites', id)).toMatchObject({ score: 1, copied: 'casual' });
  });

  test('subscribers receive the saved record', async () => {
    const listener = jest.fn();
    repository.subscribe(listener);
    const record = await repository.save('rewrites', createRewrite());
    expect(listener).toHaveBeenCalledWith({ collection: 'rewrites', records: [record], origin: 'local' });
  });

  test('a full disk rejects the save and keeps the previous version', async () => {
    const record = await repository.save('rewrites', createRewrite());
    storage.failWrites(new Error('disk full'));
    await expect(repository.update('rewrites', record.id, { original: 'lost' })).rejects.toThrow('disk full');
    expect(await listPreviews(repository)).toEqual(['private words']);
  });

  test('a failed read leads to no write', async () => {
    await repository.save('rewrites', createRewrite());
    const entriesBefore = new Map(storage.entries);
    storage.failReads(new Error('read failed'));
    await expect(reopenRepository().save('rewrites', createRewrite())).rejects.toThrow('read failed');
    expect(storage.entries).toEqual(entriesBefore);
  });
});

describe('deleting', () => {
  test('leaves no content in storage, the index included', async () => {
    const [record] = await repository.saveMany('rewrites', [
      createRewrite(),
      ...Array(30).fill(createRewrite({ original: 'other' })),
    ]);
    await repository.remove('rewrites', record.id);
    await repository.listSummaries('rewrites');
    expect([...storage.entries.values()].join()).not.toContain('private words');
  });

  test('a deleted id cannot be saved again', async () => {
    const record = await repository.save('rewrites', createRewrite());
    await repository.remove('rewrites', record.id);
    await expect(repository.save('rewrites', record)).rejects.toMatchObject({ code: 'deleted' });
  });
});

describe('summaries', () => {
  const saveMonthlyRewrites = (monthCount) =>
    repository.saveMany(
      'rewrites',
      Array.from({ length: monthCount }, (_, index) =>
        createRewrite({ original: `month ${index}`, createdAt: new Date(2020, index, 15) }),
      ),
    );

  test('are listed newest first across months', async () => {
    await saveMonthlyRewrites(3);
    expect(await listPreviews(reopenRepository())).toEqual(['month 2', 'month 1', 'month 0']);
  });

  test('a first page reads only the newest months', async () => {
    await saveMonthlyRewrites(24);
    await repository.listSummaries('rewrites');
    const multiGet = jest.spyOn(storage, 'multiGet');
    await reopenRepository().loadSummaries('rewrites', 2);
    expect(multiGet.mock.calls.flat(2)).toEqual([
      'index:rewrites:2021-12',
      'index:rewrites:2021-11',
      'index:rewrites:2021-10',
    ]);
  });

  test.each(['index:rewrites', 'index:rewrites:2020-02'])('are rebuilt when %s is corrupt', async (key) => {
    await saveMonthlyRewrites(24);
    await repository.listSummaries('rewrites');
    storage.entries.set(key, '{"truncated');
    expect(await listPreviews(reopenRepository())).toHaveLength(24);
  });
});

describe('a corrupt record', () => {
  let corruptId;

  beforeEach(async () => {
    [{ id: corruptId }] = await repository.saveMany('rewrites', [
      createRewrite(),
      ...Array(30).fill(createRewrite({ original: 'intact' })),
    ]);
    await repository.listSummaries('rewrites');
    storage.entries.set(`record:rewrites:${corruptId}`, '{"truncated');
    repository = reopenRepository();
  });

  test('does not hide the others', async () => {
    const ids = (await repository.listSummaries('rewrites')).map(({ id }) => id);
    expect(await repository.getMany('rewrites', ids)).toHaveLength(30);
  });

  test('is not overwritten by a save', async () => {
    await expect(repository.save('rewrites', createRewrite({ id: corruptId }))).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  test('can be deleted', async () => {
    await repository.remove('rewrites', corruptId);
    expect(await listPreviews(reopenRepository())).toEqual(Array(30).fill('intact'));
  });
});
