import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowCardSkeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { InitialsTile } from '@/components/ui/Tile';
import { useProfile } from '@/src/hooks/use-profile';
import { formatCompactCount } from '@/src/lib/number-formatting';

import { formatNiche } from './profile-text';

export function EditProfileButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <TextButton
      label={t('common.edit')}
      accessibilityLabel={t('profile.edit')}
      onPress={() => router.navigate('/edit-profile')}
    />
  );
}

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const query = useProfile();
  const profile = query.data;
  if (!profile)
    return <QueryFallback isCompact query={query} skeleton={<RowCardSkeleton rowCount={1} />} />;

  const count = profile.platforms.reduce((sum, platform) => sum + platform.followers, 0);
  const audience =
    count > 0 && t('profile.followerTotal', { count, total: formatCompactCount(count) });
  return (
    <Card>
      <RowContent
        leading={<InitialsTile name={profile.displayName} tint="blue" size={56} />}
        title={profile.displayName}
        subtitle={[formatNiche(profile) || t('profile.noNiche'), audience]
          .filter(Boolean)
          .join('\n')}
        subtitleLineCount={4}
        trailing={<EditProfileButton />}
      />
    </Card>
  );
}
