import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/src/App';
import { deviceServices } from '@/src/services/device';
import { unavailableBilling } from '@/src/services/device/billing';
import { createGoogleSignIn } from '@/src/services/device/google-sign-in';
import type { Services } from '@/src/services/interfaces';

// Expo inlines a variable only where it is written out as `process.env.NAME`.
const VARIABLES = {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
};

function getRequiredVariable(name: keyof typeof VARIABLES): string {
  const value = VARIABLES[name]?.trim();
  if (!value) throw new Error(`${name} is not set. Set it when building; see docs/release.md.`);
  return value;
}

const services: Services = {
  ...deviceServices,
  apiUrl: getRequiredVariable('EXPO_PUBLIC_API_URL').replace(/\/+$/, ''),
  googleSignIn: createGoogleSignIn({
    iosClientId: getRequiredVariable('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID'),
    androidClientId: getRequiredVariable('EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID'),
  }),
  billing: unavailableBilling,
};

function ProductionApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
