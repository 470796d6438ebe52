import type { ReactNode } from 'react';

import { NavigationHeader } from './Headers';
import { Screen, ScrollContent } from './Screen';

/** A stack screen that holds only a loading, error or unavailable state. */
export function FallbackScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <Screen header={<NavigationHeader />}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
