import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { type ForegroundColor, useForegroundColor } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Icons are decorative: the control that contains one carries the accessibility label. */
export function Icon({ name, size = 18, color = 'text' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useForegroundColor(color)} aria-hidden />;
}
