import type { ReactNode } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  useFormContext,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countCodePoints } from '@/src/lib/text';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'hint' | 'error' | 'maxCodePoints'
> {
  name: FieldPathByValue<Values, string>;
  /** The field that the return key moves to. */
  nextName?: FieldPathByValue<Values, string>;
  /** The error for an empty field. Without it, the field is optional. */
  requiredMessage?: string;
  /** In code points. Longer text is an error and is kept, so that the user can shorten it. */
  maxLength?: number;
  /** Returns the text as the app understood it, or null to show `invalidMessage`. */
  formatParsedValue?: (text: string) => string | null;
  invalidMessage?: string;
}

/** A `TextField` bound to the enclosing react-hook-form `FormProvider`. */
export function FormTextField<Values extends FieldValues>({
  name,
  nextName,
  requiredMessage,
  maxLength,
  formatParsedValue,
  invalidMessage,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<Values>();

  function validateText(value: string): string | undefined {
    const text = value.trim();
    if (text === '') return requiredMessage;
    if (maxLength && countCodePoints(text) > maxLength) return t('common.tooLong', { maxLength });
    return formatParsedValue?.(text) === null ? invalidMessage : undefined;
  }

  function getHint(value: string): string | undefined {
    const text = value.trim();
    if (text === '') return undefined;
    if (formatParsedValue) {
      const parsedValue = formatParsedValue(text);
      return parsedValue === null || parsedValue === text ? undefined : parsedValue;
    }
    const length = countCodePoints(text);
    const isCountUseful = maxLength && (props.multiline || length > maxLength / 2);
    return isCountUseful ? `${length}/${maxLength}` : undefined;
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Values>({ name, rules: { validate: validateText } });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      hint={getHint(value)}
      error={error?.message}
      {...(nextName && { returnKeyType: 'next', onSubmitEditing: () => setFocus(nextName) })}
      {...props}
    />
  );
}
