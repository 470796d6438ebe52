import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, type TintName } from '@/constants/tokens';
import { useIsOnline } from '@/src/hooks/use-connection';
import { useTheme } from '@/src/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { PressHandler } from './Touchable';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  title: string;
  message?: string;
  tint?: TintName;
  icon?: IconName;
  action?: { label: string; onPress: PressHandler };
}

/** An inline notice. By default it reports an error. */
export function Banner({
  title,
  message,
  tint = 'red',
  icon = 'alert-circle',
  action,
}: BannerProps): ReactNode {
  const { tints } = useTheme();
  useAnnouncement(title);
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: tints[tint].fill }]}>
      <Icon name={icon} color={tint} />
      <Column isFlexible accessible role="alert">
        <Text variant="secondaryStrong" color={tint}>
          {title}
        </Text>
        {!!message && (
          <Text variant="secondary" color={tint}>
            {message}
          </Text>
        )}
      </Column>
      {action && <TextButton color={tint} {...action} />}
    </Row>
  );
}

/** Shows `title`, or a general notice, while the server cannot be reached. */
export function OfflineBanner({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner tint="slate" icon="cloud-offline-outline" title={title ?? t('common.offline')} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: SPACING.md, borderRadius: RADII.control },
});
