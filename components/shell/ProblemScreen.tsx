import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen, ScrollContent } from '@/components/ui/Screen';

import { SplashScreenHider } from './SplashScreenHider';

interface ProblemScreenProps {
  kind: 'crash' | 'notFound';
  onRecover: () => unknown;
}

/** Replaces a screen that failed to render or does not exist. */
export function ProblemScreen({ kind, onRecover }: ProblemScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <Column isFlexible style={{ justifyContent: 'center' }}>
          <MessageCard
            icon={kind === 'crash' ? 'alert-circle-outline' : 'compass-outline'}
            tint={kind === 'crash' ? 'red' : 'slate'}
            title={t(`common.${kind}.title`)}
            message={t(`common.${kind}.message`)}
          >
            <Button label={t('common.backToStart')} onPress={onRecover} />
          </MessageCard>
        </Column>
      </ScrollContent>
      <SplashScreenHider />
    </Screen>
  );
}
