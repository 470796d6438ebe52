import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/ui/Banner';
import { NavigationHeader } from '@/components/ui/Headers';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useSparkWeek } from '@/src/hooks/use-sparks';
import { formatDay } from '@/src/lib/date-formatting';

import { SparkList } from './SparkList';

export function SparkWeekScreen({ weekStart }: { weekStart: string }): ReactNode {
  const { t } = useTranslation();
  const query = useSparkWeek(weekStart);
  const title = query.data && t('sparks.weekOf', { date: formatDay(query.data.weekStart) });
  return (
    <Screen header={<NavigationHeader title={title} />}>
      <ScrollContent onRefresh={query.refetch}>
        {query.data && <OfflineBanner />}
        <SparkList
          query={query}
          emptyTitle={t('sparks.emptyWeekTitle')}
          emptyMessage={t('sparks.emptyWeekMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}
