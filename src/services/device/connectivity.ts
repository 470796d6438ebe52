import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { Connectivity } from '@/src/services/interfaces';

// Android reports `isConnected: false` for a transport that it does not recognize and for a failed
// lookup. Only NONE proves that a request cannot succeed.
function hasNetwork(state: NetworkState): boolean {
  return state.type !== NetworkStateType.NONE;
}

export const connectivity: Connectivity = {
  subscribeToNetwork(listener) {
    let isInitialStateObsolete = false;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateObsolete = true;
      listener(hasNetwork(state));
    });
    void getNetworkStateAsync()
      .then(hasNetwork, () => true)
      .then((initialValue) => {
        if (!isInitialStateObsolete) listener(initialValue);
      });

    return () => {
      isInitialStateObsolete = true;
      subscription.remove();
    };
  },
};
