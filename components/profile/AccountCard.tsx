import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Chevron, ListRow } from '@/components/ui/ListRow';
import { IconTile } from '@/components/ui/Tile';
import { useCredentials, useDeleteAccount, useSignOut } from '@/src/hooks/use-auth';
import { useCopyText } from '@/src/hooks/use-external-actions';
import { useFeedback } from '@/src/hooks/use-feedback';
import { useExportPipeline } from '@/src/hooks/use-pipeline-export';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const userId = useCredentials()?.userId ?? '';
  const { requestConfirmation } = useFeedback();
  const copyText = useCopyText();
  const signOut = useSignOut();
  const exportPipeline = useExportPipeline();
  const deleteAccount = useDeleteAccount();
  const spinner = <ActivityIndicator size={18} aria-label={t('common.loading')} />;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.deleteDialog.title'),
      message: t('profile.deleteDialog.message'),
      confirmLabel: t('profile.deleteDialog.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon="download-outline" tint="blue" />}
        title={t('profile.exportPipeline')}
        subtitle={t('profile.exportPipelineHint')}
        trailing={exportPipeline.isPending ? spinner : <Chevron />}
        onPress={exportPipeline.isPending ? undefined : () => exportPipeline.mutate()}
      />
      <ListRow
        leading={<IconTile icon="finger-print" tint="blue" />}
        title={t('profile.accountId')}
        subtitle={userId}
        trailing={<Icon name="copy-outline" color="textMuted" />}
        onPress={() => copyText(userId)}
      />
      <ListRow
        leading={<IconTile icon="log-out-outline" tint="blue" />}
        title={t('profile.signOut')}
        trailing={<Chevron />}
        onPress={signOut}
      />
      <ListRow
        leading={<IconTile icon="trash-outline" tint="red" />}
        title={t('profile.deleteAccount')}
        titleColor="danger"
        trailing={deleteAccount.isPending ? spinner : <Chevron />}
        onPress={deleteAccount.isPending ? undefined : confirmDeletion}
      />
    </RowCard>
  );
}
