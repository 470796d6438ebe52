import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { FormUrlField } from '@/components/ui/FormUrlField';
import { MAX_LENGTHS } from '@/src/lib/domain';
import type { ProfileFormValues } from '@/src/lib/profile-form';

export function BioFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField<ProfileFormValues>
        name="bio"
        label={t('profile.form.bio')}
        placeholder={t('profile.form.bioPlaceholder')}
        maxLength={MAX_LENGTHS.bio}
        multiline
      />
      <FormUrlField<ProfileFormValues> name="portfolioUrl" label={t('profile.form.portfolioUrl')} />
    </>
  );
}
