import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { v4 as createUuid } from 'uuid';

import { runBestEffort } from './runBestEffort';

export const keepAwake = {
  acquire() {
    const tag = createUuid();
    const activation = runBestEffort('activateKeepAwake', () => activateKeepAwakeAsync(tag));
    return () => {
      activation.then(() => runBestEffort('deactivateKeepAwake', () => deactivateKeepAwake(tag)));
    };
  },
};
