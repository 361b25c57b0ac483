import { AppState } from 'react-native';

// React Native reports null or 'unknown' until the native state arrives during launch.
function normalizeState(state) {
  return state === 'background' || state === 'inactive' ? state : 'active';
}

export const appState = {
  getState: () => normalizeState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(normalizeState(state)));
    return () => subscription.remove();
  },
};
