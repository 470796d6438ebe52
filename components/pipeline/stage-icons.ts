import type { IconName } from '@/components/ui/Icon';
import type { Stage } from '@/src/api/types';

export const STAGE_ICONS: Record<Stage, IconName> = {
  saved: 'bookmark',
  pitched: 'paper-plane',
  responded: 'chatbubble-ellipses',
  won: 'trophy',
};
