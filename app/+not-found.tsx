import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProblemScreen } from '@/components/shell/ProblemScreen';
import { ThemeProviders } from '@/components/shell/ThemeProviders';

export default function NotFoundRoute(): ReactNode {
  return (
    <ThemeProviders>
      <ProblemScreen kind="notFound" onRecover={() => router.replace('/')} />
    </ThemeProviders>
  );
}
