import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { TROPHY_COLORS, WIN_IMAGE_SIZE, type WinColors } from '@/constants/win-graphic';
import { formatLongMonth } from '@/src/lib/date-formatting';
import { fitHeadline, HEADLINE_LINE_HEIGHT } from '@/src/lib/headline-fitting';

import { WinBackground } from './WinBackground';

/** The card is designed at this width and scaled to the `width` prop. */
const DESIGN_WIDTH = 360;
const PADDING = 28;
const HEADLINE_BOX = { width: DESIGN_WIDTH - 2 * PADDING, height: 160 };

export interface WinContent {
  creatorName: string;
  brandName: string;
  caption: string;
  wonAt: string;
  colors: WinColors;
}

interface WinCardProps extends WinContent {
  width: number;
  ref: Ref<View>;
}

/** The image itself. It ignores the app's theme and the phone's text size. */
export function WinCard({ width, colors, ref, ...content }: WinCardProps): ReactNode {
  const { t } = useTranslation();
  const scale = width / DESIGN_WIDTH;
  const height = (width * WIN_IMAGE_SIZE.height) / WIN_IMAGE_SIZE.width;
  const headlineLines = [content.creatorName, `× ${content.brandName}`];
  const headlineSize = fitHeadline(headlineLines, HEADLINE_BOX);

  function renderText(text: string, fontSize: number, style: TextStyle = {}): ReactNode {
    const size = { fontSize: fontSize * scale, lineHeight: fontSize * scale * 1.35 };
    return (
      <Text allowFontScaling={false} style={[{ color: colors.text }, size, style]}>
        {text}
      </Text>
    );
  }

  return (
    <View
      ref={ref}
      // Android flattens a view without this, and the capture then fails.
      collapsable={false}
      style={[
        styles.card,
        { width, height, padding: PADDING * scale, backgroundColor: colors.gradient[1] },
      ]}
    >
      <WinBackground colors={colors} width={width} height={height} />
      <View style={[styles.trophy, { width: 62 * scale, borderRadius: 20 * scale }]}>
        <Ionicons name="trophy" size={34 * scale} color={TROPHY_COLORS.icon} />
      </View>
      <View style={{ gap: 8 * scale }}>
        {renderText(t('win.cardLabel').toUpperCase(), 12, {
          color: colors.label,
          fontWeight: '700',
          letterSpacing: 1.8 * scale,
        })}
        {renderText(headlineLines.join('\n'), headlineSize, {
          fontWeight: '800',
          letterSpacing: -0.02 * headlineSize * scale,
          lineHeight: headlineSize * scale * HEADLINE_LINE_HEIGHT,
        })}
        {content.caption !== '' && renderText(content.caption, 16)}
      </View>
      <View style={[styles.footer, { gap: 6 * scale }]}>
        {renderText(formatLongMonth(content.wonAt), 12, { fontWeight: '600', flexGrow: 1 })}
        <Logo size={20 * scale} />
        {renderText(t('common.appName'), 12, { fontWeight: '600' })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', overflow: 'hidden' },
  trophy: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: TROPHY_COLORS.fill,
  },
  footer: { flexDirection: 'row', alignItems: 'center' },
});
