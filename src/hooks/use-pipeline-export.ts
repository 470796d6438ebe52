import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { PipelineEntry } from '@/src/api/types';
import { i18n } from '@/src/i18n';
import { createCsv } from '@/src/lib/csv';
import { formatIsoDay } from '@/src/lib/date-formatting';
import { getStageDate } from '@/src/lib/follow-ups';
import { useServices } from '@/src/services/context';
import { applyPipelineEdits } from '@/src/sync/edits';
import { createPipelineQuery } from '@/src/sync/pipeline-cache';

import { getErrorMessage } from './error-messages';
import { useFeedback } from './use-feedback';
import { useUserSession } from './use-user-session';

const FILE_NAME = 'pitchfinch-pipeline.csv';

function createPipelineCsv(entries: PipelineEntry[]): string {
  const rows = entries.map((entry) => {
    const hasDealValue = entry.stage === 'won' && entry.dealValue !== null;
    return [
      entry.brand.name,
      i18n.t(`common.categories.${entry.brand.category}`),
      i18n.t(`common.stages.${entry.stage}`),
      formatIsoDay(getStageDate(entry)),
      entry.archiveReason ? i18n.t(`pipeline.reasons.${entry.archiveReason}`) : '',
      String(entry.followUpCount),
      hasDealValue ? (entry.dealValue ?? '') : '',
      hasDealValue ? (entry.currency ?? '') : '',
      entry.note,
      formatIsoDay(entry.createdAt),
    ];
  });
  return createCsv([[...i18n.t('pipeline.exportColumns', { returnObjects: true })], ...rows]);
}

/** Shares the pipeline as the phone shows it, queued edits included. */
export function useExportPipeline(): UseMutationResult<void, Error, void> {
  const { sharing } = useServices();
  const { api, queryClient, queue } = useUserSession();
  const { showSnackbar } = useFeedback();
  return useMutation({
    async mutationFn() {
      const storedEntries = await queryClient.ensureQueryData(createPipelineQuery(api));
      const entries = applyPipelineEdits(storedEntries, queue.store.getState().edits);
      if (entries.length === 0) return showSnackbar({ text: i18n.t('pipeline.exportEmpty') });
      await sharing.shareCsv(FILE_NAME, createPipelineCsv(entries));
    },
    onError: (error) => showSnackbar({ text: getErrorMessage(error) }),
  });
}
