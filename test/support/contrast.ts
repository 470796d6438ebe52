import { screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** WCAG's relative luminance. */
export function getLuminance(color: string): number {
  const argb = processColor(color) as number;
  const [red, green, blue] = [16, 8, 0].map((shift) => {
    const channel = ((argb >> shift) & 0xff) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function findBackgroundColor(element: ReactTestInstance): string {
  const style = typeof element.type === 'string' && StyleSheet.flatten(element.props.style);
  return style?.backgroundColor ?? findBackgroundColor(element.parent!);
}

/** Returns the contrast ratio of every visible text against its background. */
export function measureTextContrast(): { text: string; ratio: number }[] {
  return screen.getAllByText(/\w/).map((element) => {
    const [darker, lighter] = [
      StyleSheet.flatten(element.props.style).color,
      findBackgroundColor(element),
    ]
      .map(getLuminance)
      .sort((a, b) => a - b);
    return { text: String(element.props.children), ratio: (lighter + 0.05) / (darker + 0.05) };
  });
}
