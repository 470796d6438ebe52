import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';

import { ServicesProvider } from '@/src/services/context';
import type { Services } from '@/src/services/interfaces';
import { type AppStores, AppStoresProvider, loadAppStores } from '@/src/stores/app-stores';
import { startConnectionMonitor } from '@/src/sync/connection-monitor';

// The splash screen stays until the stored theme, session and cache are loaded.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Defaults to the modules in `app/`. `require.context` exists only in Metro. */
  routes?: ComponentProps<typeof ExpoRoot>['context'];
}

export function App({ services, routes = require.context('../app') }: AppProps): ReactNode {
  const [stores, setStores] = useState<AppStores>();
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);

  useEffect(() => void loadAppStores(services).then(setStores), [services]);
  useEffect(() => stores && startConnectionMonitor(services, stores), [services, stores]);

  if (!stores || !(isFontLoaded || fontError)) return null;
  return (
    <ServicesProvider value={services}>
      <AppStoresProvider value={stores}>
        <ExpoRoot context={routes} />
      </AppStoresProvider>
    </ServicesProvider>
  );
}
