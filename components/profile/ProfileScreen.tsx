import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/components/auth/LegalLinks';
import { OfflineBanner } from '@/components/ui/Banner';
import { TitleHeader } from '@/components/ui/Headers';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useEntitlement } from '@/src/hooks/use-entitlement';
import { useProfile } from '@/src/hooks/use-profile';

import { AccountCard } from './AccountCard';
import { PlanCard } from './PlanCard';
import { PreferencesCard } from './PreferencesCard';
import { ProfileCard } from './ProfileCard';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const entitlementQuery = useEntitlement();
  // While both queries fail, one error card is enough.
  const hasProfileFailed = !profileQuery.data && profileQuery.isError;
  return (
    <Screen isTab header={<TitleHeader label={t('profile.label')} title={t('profile.title')} />}>
      <ScrollContent
        onRefresh={() => Promise.all([profileQuery.refetch(), entitlementQuery.refetch()])}
      >
        {profileQuery.data && <OfflineBanner />}
        <ProfileCard />
        {!hasProfileFailed && <PlanCard />}
        <Section title={t('profile.preferences')}>
          <PreferencesCard />
        </Section>
        <Section title={t('profile.account')}>
          <AccountCard />
        </Section>
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}
