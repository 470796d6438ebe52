import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { STAGE_TINTS } from '@/constants/tokens';
import type { Stage } from '@/src/api/types';
import { openTab } from '@/src/hooks/navigation';

import { STAGE_ICONS } from './stage-icons';

export function EmptyStage({
  stage,
  isSearching,
}: {
  stage: Stage;
  isSearching: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (isSearching) {
    return (
      <MessageCard
        icon="search"
        tint="slate"
        title={t('pipeline.noMatchTitle', { stage: t(`common.stages.${stage}`) })}
        message={t('pipeline.noMatchMessage')}
      />
    );
  }
  return (
    <MessageCard
      icon={STAGE_ICONS[stage]}
      tint={STAGE_TINTS[stage]}
      title={t(`pipeline.empty.${stage}.title`)}
      message={t(`pipeline.empty.${stage}.message`)}
    >
      {stage === 'saved' ? (
        <Button label={t('brands.browse')} onPress={() => openTab('/brands')} />
      ) : (
        stage === 'pitched' && (
          <Button label={t('brands.writePitch')} onPress={() => openTab('/pitch')} />
        )
      )}
    </MessageCard>
  );
}
