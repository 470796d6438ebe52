import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { RowContent } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { RowCardSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { IconTile } from '@/components/ui/Tile';
import { openPaywall } from '@/src/hooks/navigation';
import { useEntitlement } from '@/src/hooks/use-entitlement';
import { formatDay } from '@/src/lib/date-formatting';

function ProPlanCard({ expiresAt }: { expiresAt: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <RowContent
        leading={<IconTile icon="sparkles" tint="gold" size={44} />}
        title={t('paywall.name')}
        subtitle={
          expiresAt
            ? t('profile.proUntil', { date: formatDay(expiresAt) })
            : t('profile.proBenefits')
        }
        trailing={<Pill tint="green" label={t('profile.proActive')} />}
      />
    </Card>
  );
}

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const query = useEntitlement();
  if (!query.data)
    return <QueryFallback isCompact query={query} skeleton={<RowCardSkeleton rowCount={2} />} />;

  const {
    remainingGenerations: remaining,
    generationLimit: limit,
    resetsAt,
    expiresAt,
  } = query.data;
  if (remaining === null || limit === null || resetsAt === null) {
    return <ProPlanCard expiresAt={expiresAt} />;
  }
  return (
    <Card>
      <Row isSpread isWrapping>
        <Text variant="bodyStrong">{t('profile.freePlan')}</Text>
        <Text variant="caption" color="textMuted">
          {t('profile.quota', { remaining, limit, date: formatDay(resetsAt) })}
        </Text>
      </Row>
      <SegmentedProgress filledCount={remaining} totalCount={limit} />
      <Button variant="gold" icon="sparkles" label={t('profile.seePro')} onPress={openPaywall} />
    </Card>
  );
}
