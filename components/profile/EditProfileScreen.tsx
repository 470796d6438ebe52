import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { FormScreen } from '@/components/ui/FormScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import { RowCardSkeleton } from '@/components/ui/Skeleton';
import type { Profile } from '@/src/api/types';
import { getErrorMessage } from '@/src/hooks/error-messages';
import { navigateBack } from '@/src/hooks/navigation';
import { useProfile, useUpdateProfile } from '@/src/hooks/use-profile';
import { convertToFormValues, convertToProfileUpdate } from '@/src/lib/profile-form';

import { AudienceFields } from './AudienceFields';
import { BioFields } from './BioFields';
import { IdentityFields } from './IdentityFields';

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: convertToFormValues(profile), mode: 'onTouched' });
  const updateProfile = useUpdateProfile();
  return (
    <FormScreen
      title={t('profile.edit')}
      submitLabel={t('common.save')}
      form={form}
      onSubmit={(values) => updateProfile.mutate(convertToProfileUpdate(values))}
      isSaving={updateProfile.isPending}
      errorMessage={updateProfile.error && getErrorMessage(updateProfile.error)}
      isFinished={updateProfile.isSuccess}
      onFinish={navigateBack}
    >
      <IdentityFields />
      <Section title={t('profile.steps.audience.title')}>
        <AudienceFields />
      </Section>
      <Section title={t('profile.steps.bio.title')}>
        <BioFields />
      </Section>
    </FormScreen>
  );
}

export function EditProfileScreen(): ReactNode {
  const query = useProfile();
  if (query.data) return <ProfileForm profile={query.data} />;
  return (
    <FallbackScreen>
      <QueryFallback query={query} skeleton={<RowCardSkeleton rowCount={4} />} />
    </FallbackScreen>
  );
}
