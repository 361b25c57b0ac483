import NetInfo from '@react-native-community/netinfo';

// `isInternetReachable` is unusable: with the reachability request disabled, it is always false on iOS.
function isOnlineState(state) {
  return state.isConnected !== false;
}

export function createNetwork() {
  // By default, NetInfo polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // The cached state of `fetch` can be stale on iOS, which sends no events in the background.
    isOnline: async () => isOnlineState(await NetInfo.refresh()),

    subscribe(listener) {
      let wasOnline;
      // `refresh` notifies every listener, also when nothing has changed.
      return NetInfo.addEventListener((state) => {
        const isOnline = isOnlineState(state);
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
