import { useStore } from 'zustand';

import { useAppStores } from '@/src/stores/app-stores';
import { selectIsOnline } from '@/src/stores/connection-store';

/** False without a network, and also when the server is unreachable. */
export function useIsOnline(): boolean {
  return useStore(useAppStores().connection, selectIsOnline);
}
