import { App } from '@/src/App';
import type { Services } from '@/src/services/interfaces';
import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser-services';

async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') return createBrowserServices();
  // Loaded lazily, because some device modules throw when a browser imports them.
  const { createPhoneServices } = await import('./phone-services');
  return createPhoneServices();
}

function DevApp(): ReactNode {
  const [services, setServices] = useState<Services>();
  useEffect(() => void loadServices().then(setServices), []);
  return services && <App services={services} />;
}

registerRootComponent(DevApp);
