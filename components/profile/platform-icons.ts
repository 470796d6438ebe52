import type { IconName } from '@/components/ui/Icon';
import type { PlatformName } from '@/src/api/types';

export const PLATFORM_ICONS: Record<PlatformName, IconName> = {
  instagram: 'logo-instagram',
  tiktok: 'logo-tiktok',
  youtube: 'logo-youtube',
  other: 'globe-outline',
};
