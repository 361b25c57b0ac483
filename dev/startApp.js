import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/createNativeServices';
import { getServiceConfig } from './environment';
import { createFakeBilling } from './fakes/createFakeBilling';

export function startApp() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const nativeServices = createNativeServices(getServiceConfig(hostname));
  const services = { ...nativeServices, billing: createFakeBilling({ storage: nativeServices.storage }) };
  globalThis.evensayDev = { services };

  registerRootComponent(() => <App services={services} />);
}
