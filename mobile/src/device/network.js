import NetInfo from '@react-native-community/netinfo';
import { appState } from './appState.js';

// By default the library tests the connection by calling Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

const describe = ({ isConnected, type, details }) => ({
  // Null means unknown, and then it is better to try.
  isConnected: isConnected !== false,
  // Android also marks a phone's hotspot, and a VPN over mobile data, as expensive.
  isMobileData: type === 'cellular' || details?.isConnectionExpensive === true,
});

// iOS reports no changes to an app in the background, so what the library remembers can be stale.
export const network = {
  current: async () => describe(await NetInfo.refresh()),

  subscribe(listener) {
    const stopListening = NetInfo.addEventListener((state) => listener(describe(state)));
    const stopRefreshing = appState.subscribe((state) => {
      if (state === 'active') NetInfo.refresh();
    });
    return () => {
      stopListening();
      stopRefreshing();
    };
  },
};
