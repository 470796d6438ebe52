import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { IconTile } from '@/components/ui/Tile';
import type { BrandEvent, EventType } from '@/src/api/types';
import { useOpenUrl } from '@/src/hooks/use-external-actions';
import { formatDay } from '@/src/lib/date-formatting';

const EVENT_ICONS: Record<EventType, IconName> = {
  launch: 'rocket-outline',
  campaign: 'megaphone-outline',
  news: 'newspaper-outline',
};

export function BrandEvents({ events }: { events: BrandEvent[] }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <RowCard>
      {events.length === 0 && (
        <ListRow
          leading={<IconTile icon="calendar-outline" tint="slate" />}
          title={t('brands.noEventsTitle')}
          subtitle={t('brands.noEventsMessage')}
        />
      )}
      {events.map(({ id, type, headline, eventDate, sourceUrl }) => (
        <ListRow
          key={id}
          role="link"
          leading={<IconTile icon={EVENT_ICONS[type]} tint="blue" />}
          title={headline}
          subtitle={`${t(`common.eventTypes.${type}`)} · ${formatDay(eventDate)}`}
          trailing={sourceUrl && <Icon name="open-outline" color="textMuted" />}
          onPress={sourceUrl ? () => openUrl(sourceUrl) : undefined}
        />
      ))}
    </RowCard>
  );
}
