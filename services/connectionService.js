import NetInfo from '@react-native-community/netinfo';

export function createConnectionService({ probeAccess }) {
  // NetInfo otherwise polls a Google address. Only the company's own backend matters here.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls listener(hasNetwork) now and on each change. Returns the unsubscribe function. */
    subscribeToNetwork: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

    isBackendReachable: async () => (await probeAccess()) !== 'unreachable',
  };
}
