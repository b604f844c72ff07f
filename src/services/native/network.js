import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default NetInfo probes a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Calls `listener({ type })` with the current state and on each change. */
    subscribe: (listener) => NetInfo.addEventListener(({ type }) => listener({ type })),
  };
}
