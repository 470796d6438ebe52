import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { CONFETTI, type WinColors } from '@/constants/win-graphic';

interface WinBackgroundProps {
  colors: WinColors;
  width: number;
  height: number;
}

export function WinBackground({ colors, width, height }: WinBackgroundProps): ReactNode {
  return (
    <Svg width={width} height={height} viewBox="0 0 360 450" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="background" x1={0} y1={0} x2={0.6} y2={1}>
          <Stop offset={0} stopColor={colors.gradient[0]} />
          <Stop offset={1} stopColor={colors.gradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={450} fill="url(#background)" />
      <Circle cx={330} cy={30} r={165} fill={colors.ring} opacity={0.08} />
      <Circle cx={330} cy={30} r={104} fill={colors.ring} opacity={0.08} />
      {CONFETTI.map(({ x, y, angle, color }) => (
        <Rect
          key={x}
          x={-3.5}
          y={-7.5}
          width={7}
          height={15}
          rx={3.5}
          fill={color}
          transform={`translate(${x} ${y}) rotate(${angle})`}
        />
      ))}
    </Svg>
  );
}
