import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TintName } from '@/constants/tokens';
import { getInitials } from '@/src/lib/text';
import { useTheme } from '@/src/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TileProps {
  tint: TintName;
  size?: number;
}

function Tile({ tint, size, children }: Required<TileProps> & { children: ReactNode }): ReactNode {
  const { tints } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: tints[tint].fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </View>
  );
}

export function IconTile({ icon, tint, size = 34 }: TileProps & { icon: IconName }): ReactNode {
  return (
    <Tile tint={tint} size={size}>
      <Icon name={icon} size={size * 0.5} color={tint} />
    </Tile>
  );
}

export function InitialsTile({ name, tint, size = 44 }: TileProps & { name: string }): ReactNode {
  return (
    <Tile tint={tint} size={size}>
      <Text
        variant="cardTitle"
        color={tint}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </Tile>
  );
}
