import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { hasErrorCode } from '@/src/api/errors';

const ERROR_CODES = ['ai_timeout', 'rate_limited', 'not_found'] as const;

export function GenerationErrorBanner({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const code = ERROR_CODES.find((errorCode) => hasErrorCode(error, errorCode)) ?? 'unknown';
  if (hasErrorCode(error, 'niche_required')) {
    return (
      <Banner
        title={t('pitch.nicheRequired')}
        action={{ label: t('profile.edit'), onPress: () => router.navigate('/edit-profile') }}
      />
    );
  }
  return <Banner title={t(`pitch.errors.${code}`)} message={t('pitch.notCounted')} />;
}
