import type { BrandSummary, Contact } from '@/src/api/types';
import { i18n } from '@/src/i18n';
import { formatMonth } from '@/src/lib/date-formatting';

export function formatBrandSubtitle(brand: BrandSummary): string {
  const category = i18n.t(`common.categories.${brand.category}`);
  // No-break spaces keep the month and year on one line.
  const month = formatMonth(brand.openSince).replaceAll(' ', '\u00a0');
  return brand.isCustom
    ? i18n.t('brands.customSubtitle', { category })
    : i18n.t('brands.subtitle', { category, month });
}

export function describeContact({ name, role, email }: Contact): {
  title: string;
  subtitle: string;
} {
  return { title: name || email, subtitle: [role, name && email].filter(Boolean).join('\n') };
}
