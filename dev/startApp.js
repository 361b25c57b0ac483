import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/createNativeServices';
import { getAiStubUrl, getServiceConfig } from './environment';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createCommonControls } from './panel/createCommonControls';
import { DevPanel } from './panel/DevPanel';

export function startApp() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const nativeServices = createNativeServices(getServiceConfig(hostname));
  const services = { ...nativeServices, billing: createFakeBilling({ storage: nativeServices.storage }) };
  globalThis.evensayDev = { services };

  const aiStubUrl = getAiStubUrl(hostname);
  const controls = createCommonControls({ billing: services.billing, aiStubUrl });
  registerRootComponent(() => (
    <DevPanel controls={controls} usesAiStub={aiStubUrl !== null}>
      <App services={services} />
    </DevPanel>
  ));
}
