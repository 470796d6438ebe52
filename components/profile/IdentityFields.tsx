import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import type { Category } from '@/src/api/types';
import { CATEGORIES, MAX_LENGTHS, MAX_NICHE_COUNT } from '@/src/lib/domain';
import type { ProfileFormValues } from '@/src/lib/profile-form';

function NicheField(): ReactNode {
  const { t } = useTranslation();
  const { value: niches, onChange } = useController<ProfileFormValues, 'niches'>({
    name: 'niches',
  }).field;
  const [isLimitExceeded, setIsLimitExceeded] = useState(false);

  function toggleNiche(category: Category): void {
    const newNiches = niches.includes(category)
      ? niches.filter((niche) => niche !== category)
      : [...niches, category];
    setIsLimitExceeded(newNiches.length > MAX_NICHE_COUNT);
    if (newNiches.length <= MAX_NICHE_COUNT) onChange(newNiches);
  }

  const limit = { maxCount: MAX_NICHE_COUNT };
  return (
    <Field
      label={t('profile.form.niches')}
      hint={t('profile.form.nichesHint', limit)}
      error={isLimitExceeded ? t('profile.form.nichesError', limit) : undefined}
    >
      <Row isWrapping>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={t(`common.categories.${category}`)}
            isSelected={niches.includes(category)}
            onPress={() => toggleNiche(category)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function IdentityFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField<ProfileFormValues>
        name="displayName"
        label={t('profile.form.displayName')}
        requiredMessage={t('profile.form.displayNameError')}
        maxLength={MAX_LENGTHS.displayName}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <NicheField />
      <FormTextField<ProfileFormValues>
        name="nicheText"
        label={t('profile.form.nicheText')}
        placeholder={t('profile.form.nicheTextPlaceholder')}
        maxLength={MAX_LENGTHS.nicheText}
        autoCapitalize="none"
        returnKeyType="done"
      />
    </>
  );
}
