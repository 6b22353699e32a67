import NetInfo from '@react-native-community/netinfo';

// NetInfo otherwise polls a Google address. Only the company's own backend matters here.
const NET_INFO_OPTIONS = { reachabilityShouldRun: () => false };

export const nativeNetwork = {
  /** Calls listener(hasNetwork) now and on each change. Returns the unsubscribe function. */
  subscribeToChanges(listener) {
    NetInfo.configure(NET_INFO_OPTIONS);
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
