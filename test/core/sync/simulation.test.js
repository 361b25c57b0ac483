import { createFakeSyncServer } from './support/createFakeSyncServer';
import { createRandom } from './support/createRandom';
import { createSimulatedDevice } from './support/createSimulatedDevice';
import { ACTIONS, deleteAllData, includesVersion } from './support/simulationActions';

const FIRST_SEED = Number(process.env.SYNC_SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SIMULATION_SEED_COUNT ?? 20);
const STEP_COUNT = 200;
const EXPECTED_ERROR_CODES = [
  'offline',
  'cancelled',
  'deleted',
  'sync_group_deleted',
  'sync_group_not_found',
];

async function createWorld(seed) {
  const world = {
    random: createRandom(seed),
    server: createFakeSyncServer({ pageSize: 5 }),
    nowMs: Date.parse('2027-01-31T23:30:00.000Z'),
    hasFaults: true,
    stepIndex: 0,
    deletedIds: new Set(),
    erasedSecrets: new Set(),
  };
  world.devices = ['phone', 'tablet', 'spare'].map((token) =>
    Object.assign(createSimulatedDevice(world, token), { acknowledgedVersions: [] }),
  );
  for (const device of world.devices) await device.launch();
  return world;
}

/** Starts actions without awaiting them, so that they overlap and restarts interrupt them anywhere. */
async function runRandomActions(world) {
  const { random, devices } = world;
  const unexpectedErrors = [];
  for (; world.stepIndex < STEP_COUNT; world.stepIndex += 1) {
    const device = random.pickItem(devices);
    if (device.process) {
      Promise.resolve(random.pickItem(ACTIONS)(world, device)).catch((error) => {
        if (!EXPECTED_ERROR_CODES.includes(error.code)) unexpectedErrors.push(error);
      });
    }
    world.nowMs += random.getInteger(3);
    await random.skipMicrotasks(random.pickItem([10, 100, 1000, 4000]));
  }
  while (devices.some((device) => !device.process)) await null;
  world.hasFaults = false;
  await Promise.all(devices.map((device) => device.launch()));
  expect(unexpectedErrors).toEqual([]);
}

async function syncDevices(devices, roundCount) {
  for (let round = 0; round < roundCount; round += 1) {
    for (const device of devices) await device.process.engine.runSync();
  }
}

/** Keeps the first device's group when it has one, so that stale cursors and queues are exercised. */
async function joinCommonGroup(devices) {
  const [firstDevice, ...otherDevices] = devices;
  const { commands } = firstDevice.process.engine;
  await commands.turnOn();
  await syncDevices(devices, 2);
  if (!firstDevice.getGroup()) await commands.startGroup();
  await syncDevices([firstDevice], 1);
  for (const device of otherDevices)
    await device.process.engine.commands.joinGroup(firstDevice.getGroup().code);
}

/** Two devices that delete one record keep tombstones with different times. */
function getComparableRecords(device) {
  const records = [...device.getStoredRecords().values()];
  return Object.fromEntries(records.map((record) => [record.id, record.deleted ? 'deleted' : record]));
}

function expectNoLoss({ devices, deletedIds }) {
  const storedRecords = devices[0].getStoredRecords();
  const versions = devices.flatMap((device) => device.acknowledgedVersions);
  expect(versions.filter((version) => !includesVersion(storedRecords.get(version.id), version))).toEqual([]);

  const isDeleted = (id) => storedRecords.get(id)?.deleted;
  const wronglyDeleted = versions.filter(
    ({ id, mapId }) => isDeleted(id) && !deletedIds.has(id) && !deletedIds.has(mapId),
  );
  expect(wronglyDeleted).toEqual([]);
  expect([...storedRecords.values()].filter(({ mapId }) => isDeleted(mapId))).toEqual([]);
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

test.each(seeds)(
  'three devices converge without loss, and erase every cloud copy (seed %i)',
  async (seed) => {
    const world = await createWorld(seed);
    const { devices, server } = world;
    await runRandomActions(world);
    await joinCommonGroup(devices);
    await syncDevices(devices, 3);

    for (const device of devices) {
      expect(getComparableRecords(device)).toEqual(getComparableRecords(devices[0]));
      expect(device.process.engine.status.getState()).toMatchObject({
        queuedCount: 0,
        undecryptableCount: 0,
      });
    }
    expectNoLoss(world);
    expect([...world.erasedSecrets].filter((secret) => server.groups.has(secret))).toEqual([]);

    for (const device of devices) await deleteAllData(world, device);
    await syncDevices(devices, 1);
    expect(server.groups.size).toBe(0);
    expect(devices.flatMap((device) => [...device.services.secureStorage.entries])).toEqual([]);
  },
);
