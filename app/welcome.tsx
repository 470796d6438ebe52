import type { ReactNode } from 'react';

import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { SplashScreenHider } from '@/components/shell/SplashScreenHider';

export default function WelcomeRoute(): ReactNode {
  return (
    <>
      <WelcomeScreen />
      <SplashScreenHider />
    </>
  );
}
