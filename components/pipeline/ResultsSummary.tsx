import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { PipelineEntry } from '@/src/api/types';
import { formatMoney } from '@/src/lib/number-formatting';
import { calculateReplyRate, sumWonAmounts } from '@/src/lib/pipeline-results';

/** More currencies than this would make the fixed header too tall. */
const MAX_AMOUNT_COUNT = 2;

export function ResultsSummary({ entries }: { entries: PipelineEntry[] }): ReactNode {
  const { t } = useTranslation();
  const replyRate = calculateReplyRate(entries);
  const amounts = sumWonAmounts(entries).map(({ amount, currency }) =>
    formatMoney(amount, currency),
  );
  const count = amounts.length - MAX_AMOUNT_COUNT;
  const shownAmounts = amounts.slice(0, MAX_AMOUNT_COUNT);
  if (count > 0) shownAmounts.push(t('pipeline.moreCurrencies', { count }));
  return (
    <Column style={{ alignItems: 'flex-end', maxWidth: '55%' }}>
      {amounts.length > 0 && (
        <Text
          variant={amounts.length === 1 ? 'cardTitle' : 'secondaryStrong'}
          color="success"
          maxFontSizeMultiplier={1.4}
          style={{ textAlign: 'right' }}
        >
          {t('pipeline.amountWon', { amount: shownAmounts.join(' + ') })}
        </Text>
      )}
      {replyRate !== null && (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {t('pipeline.replyRate', { percent: Math.round(replyRate * 100) })}
        </Text>
      )}
    </Column>
  );
}
