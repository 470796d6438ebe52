import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { NavigationHeader } from '@/components/ui/Headers';
import { Column } from '@/components/ui/Layout';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/src/hooks/error-messages';
import { useSignOut } from '@/src/hooks/use-auth';
import { useConfirmDiscard } from '@/src/hooks/use-discard-guard';
import { useUpdateProfile } from '@/src/hooks/use-profile';
import { convertToProfileUpdate, EMPTY_PROFILE_FORM } from '@/src/lib/profile-form';
import { useAppStores } from '@/src/stores/app-stores';

import { AudienceFields } from './AudienceFields';
import { BioFields } from './BioFields';
import { IdentityFields } from './IdentityFields';

const STEPS = [
  { name: 'identity', Fields: IdentityFields },
  { name: 'audience', Fields: AudienceFields },
  { name: 'bio', Fields: BioFields },
] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { completeOnboarding } = useAppStores().auth.getState();
  const signOut = useSignOut();
  const confirmDiscard = useConfirmDiscard();
  const updateProfile = useUpdateProfile();
  const form = useForm({ defaultValues: EMPTY_PROFILE_FORM, mode: 'onTouched' });
  const { isDirty } = form.formState;
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  // Only the mounted step's fields are validated.
  const submitStep = form.handleSubmit((values) =>
    isLastStep
      ? updateProfile.mutate(convertToProfileUpdate(values), { onSuccess: completeOnboarding })
      : setStepIndex(stepIndex + 1),
  );

  async function goBack(): Promise<void> {
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else if (!isDirty || (await confirmDiscard())) await signOut();
  }

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  return (
    <Screen
      header={<NavigationHeader onBack={goBack} />}
      footer={
        <>
          {updateProfile.error && <Banner title={getErrorMessage(updateProfile.error)} />}
          <Button
            label={isLastStep ? t('profile.onboarding.finish') : t('common.continue')}
            onPress={submitStep}
            isLoading={updateProfile.isPending}
          />
        </>
      }
    >
      <ScrollContent key={step.name}>
        <SegmentedProgress filledCount={stepIndex + 1} totalCount={STEPS.length} />
        <Column gap="xs">
          <Text variant="label" color="textMuted">
            {t('profile.onboarding.step', { number: stepIndex + 1, total: STEPS.length })}
          </Text>
          <Text variant="title" role="heading">
            {t(`profile.steps.${step.name}.title`)}
          </Text>
          <Text color="textSecondary">{t(`profile.steps.${step.name}.message`)}</Text>
        </Column>
        <FormProvider {...form}>
          <step.Fields />
        </FormProvider>
      </ScrollContent>
    </Screen>
  );
}
