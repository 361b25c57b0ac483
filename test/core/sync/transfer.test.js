import { UPLOAD_CONCURRENCY } from '../../../src/core/sync/pushRecords';
import { createErrorResult } from './support/createFakeSyncServer';
import { createRewrite, loadDevice, loadFirstDevice, loadJoinedDevice } from './support/loadDevice';
import { stubSyncServer } from './support/stubSyncServer';

let server;
beforeEach(() => {
  server = stubSyncServer({ pageSize: 2 });
});

const createRewrites = (count) => Array.from({ length: count }, (_, index) => createRewrite(`Text ${index}`));
const listOriginals = async ({ records }) =>
  (await records.listSummaries('rewrites')).map((summary) => summary.preview).sort();
const listUploads = () => server.requests.filter((request) => request.method === 'put');

async function loadPairWithRecord(collection, fields) {
  const first = await loadFirstDevice({ records: { [collection]: [fields] } });
  return { first, second: await loadJoinedDevice(first.code) };
}

test('merges the existing records of both devices, across pages', async () => {
  const first = await loadFirstDevice({ records: { rewrites: createRewrites(3) } });
  const second = await loadJoinedDevice(first.code, { records: { rewrites: [createRewrite('Tablet')] } });
  await first.runSync();
  const expectedOriginals = ['Tablet', 'Text 0', 'Text 1', 'Text 2'];
  expect(await listOriginals(first)).toEqual(expectedOriginals);
  expect(await listOriginals(second)).toEqual(expectedOriginals);
});

test('does not upload a record that the group already has', async () => {
  const { first, second } = await loadPairWithRecord('rewrites', createRewrite('Text'));
  const code = await first.sync.resetCode();
  await first.runSync();
  server.requests.length = 0;
  await second.sync.joinGroup(code);
  await second.runSync();
  expect(listUploads()).toEqual([]);
});

test('keeps unknown fields through an edit on another device', async () => {
  const futureField = { nested: [1, { value: 'kept' }] };
  const { first, second } = await loadPairWithRecord(
    'rewrites',
    createRewrite('Text', { id: 'a', futureField }),
  );
  await second.records.update('rewrites', 'a', { copied: 'casual' });
  await second.runSync();
  await first.runSync();
  expect(await first.records.get('rewrites', 'a')).toMatchObject({ copied: 'casual', futureField });
});

test('a deletion wins against a later edit', async () => {
  const { first, second } = await loadPairWithRecord('rewrites', createRewrite('Text', { id: 'a' }));
  await first.records.remove('rewrites', 'a');
  await second.records.update('rewrites', 'a', { copied: 'casual' });
  for (const device of [second, first, second]) await device.runSync();
  expect([await listOriginals(first), await listOriginals(second)]).toEqual([[], []]);
});

test('reports a forged record and keeps the local one', async () => {
  const first = await loadFirstDevice({ records: { rewrites: [createRewrite('Text', { id: 'a' })] } });
  const [{ updatedAt, ciphertext }] = server.listRecords(first.secret);
  const body = { updatedAt, ciphertext, deleted: true };
  server.handleRequest({ method: 'put', secret: first.secret, collection: 'rewrites', id: 'a', body });
  await first.runSync();
  expect(await listOriginals(first)).toEqual(['Text']);
  expect(first.getStatus()).toMatchObject({ undecryptableCount: 1, errorCode: null });
});

test('deletes a child that arrives after its map was deleted', async () => {
  const { first, second } = await loadPairWithRecord('maps', { id: 'map', type: 'map' });
  await first.records.remove('maps', 'map');
  await first.runSync();
  await second.records.save('maps', { type: 'snapshot', mapId: 'map' });
  for (const device of [second, first]) await device.runSync();
  expect(await first.records.listSummaries('maps')).toEqual([]);
  expect(await second.records.listSummaries('maps')).toEqual([]);
});

test('keeps a child whose map has not arrived', async () => {
  const { second } = await loadPairWithRecord('maps', { id: 'child', type: 'figure', mapId: 'absent' });
  expect(await second.records.get('maps', 'child')).toMatchObject({ mapId: 'absent' });
});

test('keeps a record queued when it changes during its upload', async () => {
  const first = await loadFirstDevice();
  await first.records.save('rewrites', createRewrite('Before', { id: 'a' }));
  server.interceptRequest = async ({ method }) => {
    if (method === 'put') await first.records.update('rewrites', 'a', { original: 'After' });
  };
  await first.sync.syncNow();
  expect(first.getStatus().queuedCount).toBe(1);
});

test('reports an oversized record, uploads the rest, and clears the report after an edit', async () => {
  const rewrites = [createRewrite('x'.repeat(140_000), { id: 'large' }), ...createRewrites(2)];
  const first = await loadFirstDevice({ records: { rewrites } });
  expect(server.listRecords(first.secret)).toHaveLength(2);
  expect(first.getStatus()).toMatchObject({ rejectedCount: 1, queuedCount: 0, errorCode: null });

  await first.records.update('rewrites', 'large', { original: 'Short' });
  await first.runSync();
  expect(first.getStatus().rejectedCount).toBe(0);
});

test('a full group keeps the queue and still receives tombstones', async () => {
  const first = await loadFirstDevice({ records: { maps: [{ id: 'map', type: 'map' }] } });
  server.maxRecordCount = 0;
  await first.records.saveMany('rewrites', createRewrites(10));
  await first.records.remove('maps', 'map');
  await first.sync.syncNow();
  expect(server.listRecords(first.secret)).toMatchObject([{ id: 'map', deleted: true }]);
  expect(first.getStatus()).toMatchObject({ errorCode: 'sync_group_full', queuedCount: 10 });
});

test('bounds the number of concurrent uploads', async () => {
  let activeCount = 0;
  let peakCount = 0;
  server.interceptRequest = async () => {
    activeCount += 1;
    peakCount = Math.max(peakCount, activeCount);
    await new Promise((resolve) => setTimeout(resolve, 20));
    activeCount -= 1;
  };
  await loadFirstDevice({ records: { rewrites: createRewrites(20) } });
  expect(peakCount).toBeGreaterThan(1);
  expect(peakCount).toBeLessThanOrEqual(UPLOAD_CONCURRENCY);
});

test('does not advance the cursor past a page that could not be stored', async () => {
  const { first, second } = await loadPairWithRecord('rewrites', createRewrite('First'));
  await first.records.save('rewrites', createRewrite('Second'));
  await first.runSync();
  second.services.storage.failWrites(new Error('Disk is full'));
  await second.runSync();
  expect(second.getStatus().errorCode).toBe('storage');

  second.services.storage.failWrites(null);
  await second.runSync();
  expect(await listOriginals(second)).toEqual(['First', 'Second']);
});

test('discards a page that arrives after sync was turned off', async () => {
  const { first, second } = await loadPairWithRecord('rewrites', createRewrite('First'));
  await first.records.save('rewrites', createRewrite('Late'));
  await first.runSync();
  server.interceptRequest = ({ collection }) => {
    if (collection === 'rewrites') second.sync.turnOff();
  };
  await second.runSync();
  expect(await listOriginals(second)).toEqual(['First']);
});

test('uploads after a restart what was queued while offline', async () => {
  const first = await loadFirstDevice();
  first.services.network.setOnline(false);
  await first.records.save('rewrites', createRewrite('Offline'));
  await first.runSync();
  expect(first.getStatus()).toMatchObject({ errorCode: 'offline', queuedCount: 1 });
  await first.core.close();

  first.services.network.setOnline(true);
  await (await loadDevice({ services: first.services })).runSync();
  expect(server.listRecords(first.secret)).toHaveLength(1);
});

test('registers again after a 401', async () => {
  const first = await loadFirstDevice();
  server.interceptRequest = ({ token }) =>
    token === 'Bearer token-1' ? createErrorResult(401, 'unauthorized') : undefined;
  await first.records.save('rewrites', createRewrite('Text'));
  await first.runSync();
  expect(listUploads()).toMatchObject([{ token: 'Bearer token-2' }]);
});
