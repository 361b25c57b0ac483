import { loadCore } from '../../src/core/loadCore';
import { createTestServices } from './createTestServices';

const openCores = [];
afterEach(() => Promise.all(openCores.splice(0).map((core) => core.close())));

/** Loads a core on `services`, or on `createTestServices(options)`. It is closed after the test. */
export async function loadTestCore({ services, ...options } = {}) {
  const deviceServices = services ?? (await createTestServices(options));
  const core = await loadCore(deviceServices);
  openCores.push(core);
  return { core, services: deviceServices };
}
