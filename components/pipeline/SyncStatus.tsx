import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/src/hooks/use-connection';
import { useHasUnsyncedEdits } from '@/src/hooks/use-queue';

function UnsyncedNotice(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Row>
      <Icon name={isOnline ? 'sync' : 'cloud-offline-outline'} size={15} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {isOnline ? t('pipeline.syncing') : t('pipeline.unsynced')}
      </Text>
    </Row>
  );
}

/** Marks an entry whose edits the server has not yet acknowledged. */
export function SyncStatus({ brandId }: { brandId: string }): ReactNode {
  return useHasUnsyncedEdits(brandId) && <UnsyncedNotice />;
}
