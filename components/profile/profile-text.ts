import type { Profile } from '@/src/api/types';
import { i18n } from '@/src/i18n';

/** Returns text such as "Beauty, Lifestyle · sensitive skin", or '' if there is no niche. */
export function formatNiche({ niches, nicheText }: Profile): string {
  const categories = niches.map((niche) => i18n.t(`common.categories.${niche}`)).join(', ');
  return [categories, nicheText].filter(Boolean).join(' · ');
}
