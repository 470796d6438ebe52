import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/ui/Banner';
import { RowCard } from '@/components/ui/Card';
import { TitleHeader } from '@/components/ui/Headers';
import { Row } from '@/components/ui/Layout';
import { Chevron, ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { SparkWeek } from '@/src/api/types';
import { useSparkWeek } from '@/src/hooks/use-sparks';
import { formatDay } from '@/src/lib/date-formatting';

import { SparkList } from './SparkList';

function PreviousWeeks({ weeks }: { weeks: SparkWeek['previousWeeks'] }): ReactNode {
  const { t } = useTranslation();
  if (weeks.length === 0) return null;
  return (
    <Section title={t('sparks.earlierWeeks')}>
      <RowCard>
        {weeks.map(({ weekStart, sparkCount }) => (
          <ListRow
            key={weekStart}
            title={t('sparks.weekOf', { date: formatDay(weekStart) })}
            trailing={
              <Row>
                <Text variant="caption" color="textMuted">
                  {t('sparks.ideaCount', { count: sparkCount })}
                </Text>
                <Chevron />
              </Row>
            }
            onPress={() =>
              router.navigate({ pathname: '/week/[weekStart]', params: { weekStart } })
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function SparksScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSparkWeek(null);
  const week = query.data;
  const count = week?.items.length ?? 0;
  return (
    <Screen
      isTab
      header={
        <TitleHeader
          label={
            week ? t('sparks.weekOf', { date: formatDay(week.weekStart) }) : t('sparks.thisWeek')
          }
          title={t('sparks.title')}
          trailing={
            count > 0 && <Pill tint="gold" icon="flash" label={t('sparks.ideaCount', { count })} />
          }
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {week && <OfflineBanner />}
        <SparkList
          query={query}
          emptyTitle={t('sparks.emptyTitle')}
          emptyMessage={t('sparks.emptyMessage')}
        />
        <PreviousWeeks weeks={week?.previousWeeks ?? []} />
      </ScrollContent>
    </Screen>
  );
}
