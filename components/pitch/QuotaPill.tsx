import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useEntitlement } from '@/src/hooks/use-entitlement';

export function QuotaPill(): ReactNode {
  const { t } = useTranslation();
  const { data: entitlement } = useEntitlement();
  if (!entitlement) return null;
  const { remainingGenerations: remaining, generationLimit: limit } = entitlement;
  if (remaining === null || limit === null)
    return <Pill tint="gold" icon="infinite" label={t('common.pro')} />;
  return (
    <Pill tint={remaining === 0 ? 'gold' : 'blue'} label={t('pitch.quota', { remaining, limit })} />
  );
}
