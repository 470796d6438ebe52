import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/src/hooks/use-connection';
import { useDiscardGuard } from '@/src/hooks/use-discard-guard';
import { useFeedback } from '@/src/hooks/use-feedback';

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
  const { form, isFinished, errorMessage } = props;
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  const isOnline = useIsOnline();
  const { isDirty } = useFormState({ control: form.control });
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
            onPress={form.handleSubmit(props.onSubmit, () =>
              showSnackbar({ text: t('common.formError') }),
            )}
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
