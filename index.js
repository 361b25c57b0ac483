import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativeServices } from './src/services/createNativeServices';
import { parseBuildConfig } from './src/services/parseBuildConfig';

const services = createNativeServices(
  parseBuildConfig({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_AI_PROVIDER_NAME: process.env.EXPO_PUBLIC_AI_PROVIDER_NAME,
  }),
);

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
