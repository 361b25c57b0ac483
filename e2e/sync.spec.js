const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { createSampleAttempts } = require('../dev/samples/attempts');
const { createSampleMapRecords } = require('../dev/samples/maps');
const { createSampleReports, createSampleRewrites } = require('../dev/samples/reports');
const { createSampleRealityTest, createSampleSessions } = require('../dev/samples/sessions');
const { expect, test } = require('./support/fixtures');
const { stack } = require('./support/stack');
const { deleteAllData, joinSync, openSyncScreen, startSync } = require('./support/syncFlows');

// A shorter string could occur in a dump by chance.
const MIN_SEARCH_LENGTH = 12;

const createRecords = () => ({
  reports: createSampleReports(3),
  rewrites: createSampleRewrites(3),
  attempts: createSampleAttempts(2),
  sessions: [...createSampleSessions(5), createSampleRealityTest(5)],
  maps: createSampleMapRecords({ figureCount: 4, snapshotCount: 2 }),
});

function readStoredRecords(app) {
  return app.runInApp(({ storage }) => {
    const entries = [...storage.entries].filter(([key]) => key.startsWith('record:'));
    return Object.fromEntries(entries.map(([key, json]) => [key, JSON.parse(json)]));
  });
}

/** Lists the strings in `value`, except the ids and times, which the server stores in the clear. */
function listTexts(value) {
  if (typeof value === 'string') return value.length >= MIN_SEARCH_LENGTH ? [value] : [];
  const entries = Object.entries(value ?? {}).filter(([key]) => !/^id$|Id$|Key$|At$/.test(key));
  return entries.flatMap(([, nestedValue]) => listTexts(nestedValue));
}

/** The forms of `text` in a dump: plain, hex, base64 at each of its three alignments, and hex of those. */
function listEncodings(text) {
  // The first line only, since a dump and JSON both escape line breaks.
  const bytes = Buffer.from(text.split('\n')[0]);
  const base64Forms = [0, 1, 2].map((offset) => bytes.subarray(offset).toString('base64').slice(0, -4));
  return [bytes.toString(), ...base64Forms].flatMap((form) => [form, Buffer.from(form).toString('hex')]);
}

const dumpDatabase = () =>
  execFileSync('pg_dump', ['--data-only', stack.databaseUrl], { encoding: 'utf8', maxBuffer: 2 ** 29 });

test('syncs all five collections to a second device, and the database holds none of their text', async ({
  app,
  createDevice,
}) => {
  const tablet = await createDevice();
  await Promise.all([app.launch({ records: createRecords() }), tablet.launch()]);
  const records = await readStoredRecords(app);
  expect(new Set(Object.keys(records).map((key) => key.split(':')[1])).size).toBe(5);

  await openSyncScreen(app);
  const code = await startSync(app);
  await tablet.runInApp(({ notifications }) => notifications.setPermission('granted'));
  await openSyncScreen(tablet);
  await joinSync(tablet, code.toLowerCase().replaceAll('0', 'o'));

  expect(await readStoredRecords(tablet)).toEqual(records);
  await expect(tablet.getText('sync.devices.other')).toBeVisible();
  const countReminders = () => tablet.runInApp(({ notifications }) => notifications.scheduled.length);
  await expect.poll(countReminders).toBe(1);

  const dump = dumpDatabase();
  const { headers } = app.apiRequests.find((request) => request.method === 'PUT');
  const secretHex = Buffer.from(headers['sync-secret'], 'base64').toString('hex');
  const privateTexts = [...listTexts(records), code.replace(/\s/g, ''), headers['sync-secret'], secretHex];
  expect(Object.values(records).filter(({ id }) => !dump.includes(id))).toEqual([]);
  expect(privateTexts.flatMap(listEncodings).filter((encoding) => dump.includes(encoding))).toEqual([]);
});

test('"Delete all data" offline deletes the cloud copy later, and the other device is told', async ({
  app,
  createDevice,
}) => {
  const tablet = await createDevice();
  const id = randomUUID();
  const rewrites = [{ ...createSampleRewrites(1)[0], id }];
  await Promise.all([app.launch({ records: { rewrites } }), tablet.launch()]);
  await Promise.all([openSyncScreen(app), openSyncScreen(tablet)]);
  await joinSync(tablet, await startSync(app));
  const listCloudRecords = () => app.queryDatabase('SELECT id FROM sync_records WHERE id = $1', [id]);

  await app.setOnline(false);
  await deleteAllData(app);
  await expect(app.getText('sync.deletion.pendingTitle')).toBeVisible();
  expect(await listCloudRecords()).toHaveLength(1);

  await app.setOnline(true);
  await expect(app.getText('sync.deletion.pendingTitle')).toBeHidden();
  expect(await listCloudRecords()).toEqual([]);
  expect(await app.runInApp(({ secureStorage }) => [...secureStorage.entries.keys()])).toEqual([]);

  await tablet.getButton('sync.status.syncNow').click();
  await tablet.getButton('sync.stopped.keep').click();
  await tablet.getButton('sync.join.title').click();
  expect(Object.keys(await readStoredRecords(tablet))).toEqual([`record:rewrites:${id}`]);
});
