import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { LOGO_COLORS } from '@/constants/tokens';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={24} fill={LOGO_COLORS.background} />
      <Path d="M71 31l13 6.5L71 44z" fill={LOGO_COLORS.beak} />
      <Path d="M12 72l33-38a14.5 14.5 0 0 1 28 4v7c0 15-12 27-27 27z" fill={LOGO_COLORS.body} />
      <Path d="M58 47 16 45l14 8z" fill={LOGO_COLORS.upperWing} />
      <Path d="M58 47 30 53l5 11z" fill={LOGO_COLORS.lowerWing} />
      <Circle cx={63} cy={36} r={2.8} fill={LOGO_COLORS.eye} />
    </Svg>
  );
}
