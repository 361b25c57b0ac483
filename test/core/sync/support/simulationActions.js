import { COLLECTION_NAMES } from '../../../../src/core/records/collections';

/** Whether `storedRecord` is `version` or supersedes it. */
export function includesVersion(storedRecord, version) {
  if (!storedRecord) return false;
  return Boolean(storedRecord.deleted) || (!version.deleted && storedRecord.updatedAt >= version.updatedAt);
}

function listLiveRecords(device) {
  return [...device.getStoredRecords().values()].filter((record) => !record.deleted);
}

async function createRecord(world, device) {
  const collection = world.random.pickItem([...COLLECTION_NAMES, 'maps', 'maps']);
  const map = world.random.pickItem([null, ...listLiveRecords(device).filter(({ type }) => type === 'map')]);
  const mapFields = map
    ? { type: world.random.pickItem(['figure', 'snapshot']), mapId: map.id }
    : { type: 'map' };
  const fields = {
    id: `record-${world.stepIndex}`,
    original: `created at step ${world.stepIndex}`,
    ...(collection === 'maps' && mapFields),
  };
  const { acknowledgedVersions } = device;
  acknowledgedVersions.push(await device.process.records.save(collection, fields));
}

async function editRecord(world, device) {
  // Editing the oldest records makes conflicts and ties frequent.
  const record = world.random.pickItem(listLiveRecords(device).slice(0, 4));
  if (!record) return;
  const { acknowledgedVersions } = device;
  const changes = { original: `edited at step ${world.stepIndex}` };
  acknowledgedVersions.push(await device.process.records.update(record.collection, record.id, changes));
}

async function deleteRecord(world, device) {
  const record = world.random.pickItem(listLiveRecords(device));
  if (!record) return;
  const { acknowledgedVersions } = device;
  world.deletedIds.add(record.id);
  await device.process.records.remove(record.collection, record.id);
  acknowledgedVersions.push({ id: record.id, deleted: true });
}

async function runCommand({ process }, name, parameter) {
  process.commandCount += 1;
  process.activeCommandCount += 1;
  await process.engine.commands[name](parameter).finally(() => {
    process.activeCommandCount -= 1;
  });
}

/** Checks that after `pull` the device has all that its group held before, unless a command intervened. */
async function checkPull(world, device, pull) {
  const { process } = device;
  const isCheckable = process.activeCommandCount === 0 && process.settings.get().syncEnabled;
  const serverVersions = world.server.listRecords(device.getGroup()?.secret);
  const completion = pull();
  const { commandCount } = process;
  await completion;
  const isUndisturbed = process === device.process && commandCount === process.commandCount;
  if (!isCheckable || !isUndisturbed || !process.settings.get().syncEnabled) return;
  const storedRecords = device.getStoredRecords();
  expect(
    serverVersions.filter((version) => !includesVersion(storedRecords.get(version.id), version)),
  ).toEqual([]);
}

/** Checks that each local version is on the server or still queued, unless the group has just changed. */
function checkUploadQueue({ server }, device) {
  const { entries } = device.services.storage;
  const group = device.getGroup();
  const { fingerprint } = JSON.parse(entries.get('syncCheckpoint') ?? '{}');
  if (!server.groups.has(group?.secret) || group.fingerprint !== fingerprint) return;
  const serverRecords = new Map(server.listRecords(group.secret).map((record) => [record.id, record]));
  const unaccountedRecords = [...device.getStoredRecords().values()]
    .filter(({ collection, id }) => !entries.has(`upload:${collection}:${id}`))
    .filter((record) => !includesVersion(serverRecords.get(record.id), record));
  expect(unaccountedRecords).toEqual([]);
}

async function runSync(world, device) {
  await checkPull(world, device, device.process.engine.runSync);
  checkUploadQueue(world, device);
}

async function resetCode(world, device) {
  const { settings, activeCommandCount } = device.process;
  const isOffered = settings.get().syncEnabled && device.getGroup() && activeCommandCount === 0;
  if (isOffered) await checkPull(world, device, () => runCommand(device, 'resetCode'));
}

async function joinGroup(world, device) {
  const code = world.random.pickItem(world.devices).getGroup()?.code;
  if (code) await runCommand(device, 'joinGroup', code);
  else if (!device.getGroup()) await runCommand(device, 'startGroup');
}

/** What only this device knew is lost with it, as the user asked. */
export async function deleteAllData(world, device) {
  device.usedSecrets.forEach((secret) => world.erasedSecrets.add(secret));
  device.usedSecrets.clear();
  device.acknowledgedVersions = [];
  const launch = device.launch({ shouldErase: true });
  const { entries } = device.services.storage;
  if (!world.hasFaults) return launch;
  await world.random.skipMicrotasks(60);
  return entries.has('deletionInProgress') ? device.launch() : launch;
}

function skewClock(world, device) {
  device.clockOffsetMs = world.random.pickItem([-3_600_000, -5, 0, 5, 3_600_000]);
}

const WEIGHTED_ACTIONS = [
  [30, createRecord],
  [50, editRecord],
  [10, deleteRecord],
  [70, runSync],
  [14, joinGroup],
  [12, (_world, device) => device.launch()],
  [6, skewClock],
  [4, resetCode],
  [3, (_world, device) => runCommand(device, 'turnOff')],
  [6, (_world, device) => runCommand(device, 'turnOn')],
  [1, (_world, device) => runCommand(device, 'startGroup')],
  [1, (_world, device) => runCommand(device, 'deleteCloudCopy')],
  [1, deleteAllData],
];

/** Each `action(world, device)`, repeated by its weight. */
export const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) => Array(weight).fill(action));
