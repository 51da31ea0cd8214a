import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './types';

export const createConnectivity = (): Connectivity => {
  // The probe would call a Google address every minute. Only a sync call can
  // tell whether our own server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener => {
      let lastOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that it never holds up a sync.
        const online = isConnected !== false;
        // NetInfo also calls for a change of network or signal strength.
        if (online !== lastOnline) {
          lastOnline = online;
          listener(online);
        }
      });
    },
  };
};
