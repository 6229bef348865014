import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityService } from '../types';

// The app checks its own server. By default NetInfo would also poll one of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: ConnectivityService = {
  subscribe(listener) {
    // `isConnected` is null until the first measurement.
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS does not report a change of network that happened in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
