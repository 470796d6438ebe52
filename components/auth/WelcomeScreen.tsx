import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/components/ui/use-is-short-window';
import { SPACING } from '@/constants/tokens';
import { ConnectionError } from '@/src/api/errors';
import { useHasSessionExpired, useSignIn } from '@/src/hooks/use-auth';

import { LegalLinks } from './LegalLinks';
import { WelcomeIllustration } from './WelcomeIllustration';

function SignInActions(): ReactNode {
  const { t } = useTranslation();
  const { signIn, isPending, error } = useSignIn();
  const hasExpired = useHasSessionExpired();
  return (
    <>
      {error !== null && (
        <Banner
          title={t('auth.errorTitle')}
          message={
            error instanceof ConnectionError
              ? t('common.errors.connection')
              : t('auth.errorMessage')
          }
          action={{ label: t('common.retry'), onPress: signIn }}
        />
      )}
      {error === null && hasExpired && (
        <Banner
          tint="blue"
          icon="time-outline"
          title={t('auth.expiredTitle')}
          message={t('auth.expiredMessage')}
        />
      )}
      <Button icon="logo-google" label={t('auth.signIn')} onPress={signIn} isLoading={isPending} />
      <Column gap="xs">
        <Text variant="caption" color="textMuted" isCentered>
          {t('auth.consent')}
        </Text>
        <LegalLinks />
      </Column>
    </>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsShortWindow();
  return (
    <Screen footer={<SignInActions />} hasFooterBorder={false}>
      <ScrollContent>
        <Row gap="md" style={{ marginTop: SPACING.xl }}>
          <Logo size={40} />
          <Text variant="heading">{t('common.appName')}</Text>
        </Row>
        {isCompact ? <Column isFlexible /> : <WelcomeIllustration />}
        <Column gap="md">
          <Text
            variant={isCompact ? 'title' : 'display'}
            role="heading"
            maxFontSizeMultiplier={1.4}
          >
            {t('auth.headline')}
          </Text>
          <Text color="textSecondary">{t('auth.valueStatement')}</Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
