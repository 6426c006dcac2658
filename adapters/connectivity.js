import NetInfo from '@react-native-community/netinfo';

// The reachability check would poll a Google URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Calls `onChange(isConnected)` now and on each change. An unknown state counts as connected. */
  subscribe(onChange) {
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};
