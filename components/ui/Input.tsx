import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { SIZES, TYPOGRAPHY } from '@/constants/tokens';
import { countCodePoints } from '@/src/lib/text';
import { createStyles, useTheme } from '@/src/theme/use-theme';

export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  value: string;
  /** The input accepts no text beyond this many code points. */
  maxCodePoints?: number;
  ref?: Ref<TextInput>;
}

/** A text input without a label or a border. */
export function Input({ maxCodePoints, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  // The native `maxLength` counts UTF-16 units, of which an emoji has two.
  const surrogatePairCount = props.value.length - countCodePoints(props.value);
  return (
    <TextInput
      maxLength={maxCodePoints && maxCodePoints + surrogatePairCount}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={scheme}
      cursorColor={colors.primary}
      scrollEnabled={props.multiline ? false : undefined}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    paddingHorizontal: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  multiline: {
    paddingTop: 12,
    paddingBottom: 12,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
