import { registerRootComponent } from 'expo';
import { createBrowserServices } from './browser/createBrowserServices';
import { loadCanvasKit } from './browser/loadCanvasKit';
import { seedStorage } from './browser/seedStorage';
import { getServiceConfig } from './environment';

export async function startApp() {
  // The Playwright harness exposes this function to seed and configure the fakes before the first render.
  const { prepareEvensayTest } = globalThis;
  const isTest = prepareEvensayTest !== undefined;
  const { hostname } = window.location;

  const [services] = await Promise.all([
    createBrowserServices({ config: getServiceConfig(hostname), isTest }),
    loadCanvasKit(),
  ]);
  globalThis.evensayDev = { services, seedStorage };
  await prepareEvensayTest?.();

  // Skia reads globalThis.CanvasKit when its module is evaluated.
  const { App } = require('../src/App');
  registerRootComponent(() => <App services={services} />);
}
