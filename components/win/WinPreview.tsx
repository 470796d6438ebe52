import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, useWindowDimensions, View } from 'react-native';

import { RADII, SCREEN_PADDING } from '@/constants/tokens';
import { WIN_IMAGE_SIZE } from '@/constants/win-graphic';
import { createStyles } from '@/src/theme/use-theme';

import { WinCard, type WinContent } from './WinCard';

/**
 * Android captures the laid-out bitmap, so the card is laid out at the image's physical size and
 * only a transform on its parent fits it to the screen.
 */
export function WinPreview({
  cardRef,
  ...content
}: WinContent & { cardRef: Ref<View> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const previewWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const cardWidth = WIN_IMAGE_SIZE.width / PixelRatio.get();
  const { creatorName, brandName } = content;
  return (
    <View
      accessible
      role="img"
      aria-label={t('win.imageLabel', { creatorName, brandName })}
      style={styles.frame}
    >
      <View style={[styles.scaled, { transform: [{ scale: previewWidth / cardWidth }] }]}>
        <WinCard ref={cardRef} width={cardWidth} {...content} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    aspectRatio: WIN_IMAGE_SIZE.width / WIN_IMAGE_SIZE.height,
    borderRadius: RADII.card,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.hairline}`,
  },
  scaled: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
}));
