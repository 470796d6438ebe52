import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/src/hooks/use-connection';
import { useDiscardGuard } from '@/src/hooks/use-discard-guard';

import { Banner, OfflineBanner } from './Banner';
import { Button } from './Button';
import { NavigationHeader } from './Headers';
import { Screen, ScrollContent } from './Screen';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  onSubmit: (values: Values) => void;
  isSaving: boolean;
  errorMessage: string | null;
  /** Once true, the screen may close without asking, and `onFinish` is called to close it. */
  isFinished: boolean;
  onFinish: () => void;
  children: ReactNode;
}

/** A modal form that is saved on the server. It keeps its values until the save succeeds. */
export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>): ReactNode {
  const { form, isFinished } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  // The invalid field may be scrolled out of view.
  const hasInvalidField = isSubmitted && Object.keys(errors).length > 0;
  const errorMessage = hasInvalidField ? t('common.formError') : props.errorMessage;
  useDiscardGuard(isDirty && !isFinished);

  const notifyFinished = useEffectEvent(props.onFinish);
  useEffect(() => {
    if (isFinished) notifyFinished();
  }, [isFinished]);

  return (
    <Screen
      header={<NavigationHeader isModal title={props.title} />}
      footer={
        <>
          <OfflineBanner title={t('common.needsConnection')} />
          {isOnline && errorMessage && <Banner title={errorMessage} />}
          <Button
            label={props.submitLabel}
            onPress={form.handleSubmit(props.onSubmit)}
            isLoading={props.isSaving || isFinished}
            isDisabled={!isOnline}
          />
        </>
      }
    >
      <ScrollContent>
        <FormProvider {...form}>{props.children}</FormProvider>
      </ScrollContent>
    </Screen>
  );
}
