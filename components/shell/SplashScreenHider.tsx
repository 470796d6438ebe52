import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

/** Render this with the first real content, so that no blank or unthemed frame shows. */
export function SplashScreenHider(): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return null;
}
