import type { ReactNode } from 'react';

import { InitialsTile } from '@/components/ui/Tile';
import { CATEGORY_TINTS } from '@/constants/tokens';
import type { BrandReference } from '@/src/api/types';

export function BrandTile({ brand, size }: { brand: BrandReference; size?: number }): ReactNode {
  return <InitialsTile name={brand.name} tint={CATEGORY_TINTS[brand.category]} size={size} />;
}
