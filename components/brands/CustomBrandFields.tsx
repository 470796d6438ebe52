import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { FormUrlField } from '@/components/ui/FormUrlField';
import { Row } from '@/components/ui/Layout';
import type { Category, CustomBrandInput } from '@/src/api/types';
import { CATEGORIES, MAX_LENGTHS } from '@/src/lib/domain';
import { parseWebUrl } from '@/src/lib/link-parsing';

export interface CustomBrandFormValues {
  name: string;
  /** Undefined until the user chooses, which validation requires. */
  category: Category;
  website: string;
  description: string;
  recentNews: string;
}

export function convertToBrandInput(values: CustomBrandFormValues): CustomBrandInput {
  return { ...values, website: parseWebUrl(values.website) };
}

function CategoryField(): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<CustomBrandFormValues, 'category'>({
    name: 'category',
    rules: { required: t('brands.form.categoryError') },
  });
  return (
    <Field label={t('brands.form.category')} error={fieldState.error?.message}>
      <Row isWrapping role="radiogroup" aria-label={t('brands.form.category')}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`common.categories.${category}`)}
            isSelected={field.value === category}
            onPress={() => field.onChange(category)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** `suggestion` is shown under the name. */
export function CustomBrandFields({ suggestion }: { suggestion?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField<CustomBrandFormValues>
        name="name"
        label={t('brands.form.name')}
        requiredMessage={t('brands.form.nameError')}
        maxLength={MAX_LENGTHS.brandName}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {suggestion}
      <CategoryField />
      <FormUrlField<CustomBrandFormValues> name="website" label={t('brands.form.website')} />
      <FormTextField<CustomBrandFormValues>
        name="description"
        label={t('brands.form.description')}
        placeholder={t('brands.form.descriptionPlaceholder')}
        maxLength={MAX_LENGTHS.brandDescription}
        multiline
      />
      <FormTextField<CustomBrandFormValues>
        name="recentNews"
        label={t('brands.form.recentNews')}
        placeholder={t('brands.form.recentNewsPlaceholder')}
        maxLength={MAX_LENGTHS.recentNews}
        multiline
      />
    </>
  );
}
