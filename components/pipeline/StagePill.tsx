import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { STAGE_TINTS } from '@/constants/tokens';
import type { PipelineEntry } from '@/src/api/types';

export function StagePill({ entry }: { entry: PipelineEntry }): ReactNode {
  const { t } = useTranslation();
  return entry.archiveReason ? (
    <Pill tint="slate" label={t(`pipeline.reasons.${entry.archiveReason}`)} />
  ) : (
    <Pill tint={STAGE_TINTS[entry.stage]} label={t(`common.stages.${entry.stage}`)} />
  );
}
