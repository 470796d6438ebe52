import { type ReactNode, useState } from 'react';

import { RADII } from '@/constants/tokens';
import { createStyles } from '@/src/theme/use-theme';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Row } from './Layout';

export interface TextFieldProps extends FieldProps, InputProps {
  /** Shown inside the border, after the text. */
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hint, isHintBelow, error, trailing, onBlur, ...inputProps } = props;
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} isHintBelow={isHintBelow} error={error}>
      <Row style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <Input
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  multiline: { minHeight: 88 },
}));
