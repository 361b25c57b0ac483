import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { createBrowserServices } from './browser/createBrowserServices';
import { loadCanvasKit } from './browser/loadCanvasKit';
import { polyfillTextInputState } from './browser/polyfillTextInputState';
import { seedStorage } from './browser/seedStorage';
import { getAiStubUrl, getServiceConfig } from './environment';
import { createBrowserControls } from './panel/createBrowserControls';
import { createCommonControls } from './panel/createCommonControls';
import { DevPanel } from './panel/DevPanel';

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

  // Detaches inactive screens, as on a phone. In a browser they otherwise stay focusable.
  enableScreens();
  polyfillTextInputState();
  // Skia reads globalThis.CanvasKit when its module is evaluated.
  const { App } = require('../src/App');
  const app = <App services={services} />;
  if (isTest) return registerRootComponent(() => app);

  const aiStubUrl = getAiStubUrl(hostname);
  const controls = [
    ...createCommonControls({ billing: services.billing, aiStubUrl }),
    ...createBrowserControls(services),
  ];
  registerRootComponent(() => (
    <DevPanel controls={controls} usesAiStub={aiStubUrl !== null}>
      {app}
    </DevPanel>
  ));
}
