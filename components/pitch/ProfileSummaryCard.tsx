import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PLATFORM_ICONS } from '@/components/profile/platform-icons';
import { formatNiche } from '@/components/profile/profile-text';
import { EditProfileButton } from '@/components/profile/ProfileCard';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/src/hooks/use-profile';
import { formatCompactCount, formatDecimal } from '@/src/lib/number-formatting';

export function ProfileSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  if (!profile) return null;
  const niche = formatNiche(profile);
  return (
    <Card>
      <Row isSpread>
        <Text variant="label" color="textMuted" role="heading">
          {t('pitch.fromProfile')}
        </Text>
        <EditProfileButton />
      </Row>
      <Text variant="secondary" color={niche ? 'textSecondary' : 'warning'}>
        {niche || t('profile.noNiche')}
      </Text>
      {(profile.platforms.length > 0 || profile.engagementRate !== null) && (
        <Row isWrapping>
          {profile.platforms.map(({ name, followers }) => (
            <Pill
              key={name}
              tint="slate"
              icon={PLATFORM_ICONS[name]}
              label={formatCompactCount(followers)}
              accessibilityLabel={`${t(`profile.platforms.${name}`)} ${formatCompactCount(followers)}`}
            />
          ))}
          {profile.engagementRate !== null && (
            <Pill
              tint="slate"
              label={t('pitch.engagement', { rate: formatDecimal(profile.engagementRate) })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
