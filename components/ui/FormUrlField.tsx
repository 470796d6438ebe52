import type { ReactNode } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatUrlForDisplay, parseWebUrl } from '@/src/lib/link-parsing';

import { FormTextField } from './FormTextField';

function formatWebUrl(text: string): string | null {
  const url = parseWebUrl(text);
  return url && formatUrlForDisplay(url);
}

export function FormUrlField<Values extends FieldValues>(props: {
  name: FieldPathByValue<Values, string>;
  label: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField<Values>
      {...props}
      isHintBelow
      invalidMessage={t('common.urlError')}
      formatParsedValue={formatWebUrl}
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
