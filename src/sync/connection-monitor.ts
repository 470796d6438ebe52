import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { type ApiClient, type ApiClientOptions, createApiClient } from '@/src/api/client';
import { checkHealth } from '@/src/api/health-api';
import type { Services } from '@/src/services/interfaces';
import type { AppStores } from '@/src/stores/app-stores';
import { selectIsOnline } from '@/src/stores/connection-store';

const PROBE_INTERVAL_MS = 4_000;

function createClientOptions(
  services: Services,
  { auth, connection, serverClock }: AppStores,
  token?: string,
): ApiClientOptions {
  return {
    baseUrl: services.apiUrl,
    getToken: () => token,
    onUnauthorized() {
      // A late response to an earlier session must not end the current one.
      const { credentials, signOut } = auth.getState();
      if (credentials && credentials.token === token) void signOut({ hasExpired: true });
    },
    onServerResponse(serverTimeMs) {
      serverClock.recordServerTime(serverTimeMs);
      connection.setState({ hasNetwork: true, isServerReachable: true });
    },
    onConnectionError: () => connection.setState({ isServerReachable: false }),
  };
}

/** Creates a client whose requests update the connection state and the server clock. */
export function createMonitoredApiClient(
  services: Services,
  stores: AppStores,
  token?: string,
): ApiClient {
  return createApiClient(createClientOptions(services, stores, token));
}

/** Tracks the network, probes an unreachable server, and informs TanStack Query of both. */
export function startConnectionMonitor(services: Services, stores: AppStores): () => void {
  const { connection } = stores;
  // Probes overlap, and the timeout of an earlier one must not undo the success of a later one.
  const api = createApiClient({ ...createClientOptions(services, stores), onConnectionError() {} });

  function probeServer(): void {
    const { hasNetwork, isServerReachable } = connection.getState();
    // The client records a response in `connection`.
    if (hasNetwork && !isServerReachable) checkHealth(api).catch(() => {});
  }

  onlineManager.setOnline(selectIsOnline(connection.getState()));
  const unsubscribeFromConnection = connection.subscribe((state) =>
    onlineManager.setOnline(selectIsOnline(state)),
  );
  const unsubscribeFromNetwork = services.connectivity.subscribeToNetwork((hasNetwork) => {
    connection.setState({ hasNetwork });
    probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') probeServer();
  });
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    clearInterval(probeTimer);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromConnection();
  };
}
