import type { PipelineEntry } from '@/src/api/types';

/** Returns the share of entries past Saved that got a reply, or null if there are none. */
export function calculateReplyRate(entries: PipelineEntry[]): number | null {
  const contacted = entries.filter((entry) => entry.stage !== 'saved');
  const replied = contacted.filter(
    (entry) => entry.stage !== 'pitched' || entry.archiveReason === 'declined',
  );
  return contacted.length === 0 ? null : replied.length / contacted.length;
}

/** Returns one total per currency, in alphabetical order of currency. */
export function sumWonAmounts(entries: PipelineEntry[]): { currency: string; amount: number }[] {
  // Summing whole hundredths avoids floating-point error.
  const hundredthsByCurrency = new Map<string, number>();
  for (const { stage, archiveReason, dealValue, currency } of entries) {
    if (stage !== 'won' || archiveReason !== null || !dealValue || !currency) continue;
    const hundredths = Math.round(Number(dealValue) * 100);
    hundredthsByCurrency.set(currency, (hundredthsByCurrency.get(currency) ?? 0) + hundredths);
  }
  return [...hundredthsByCurrency]
    .map(([currency, hundredths]) => ({ currency, amount: hundredths / 100 }))
    .sort((a, b) => (a.currency < b.currency ? -1 : 1));
}
