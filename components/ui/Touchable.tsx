import { type ReactNode, useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  /** While a promise that it returns is pending, further presses are ignored. */
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

const DEFAULT_PRESSED_STYLE = { opacity: 0.6 };

/** The base of every control. */
export function Touchable({
  onPress,
  style,
  pressedStyle = DEFAULT_PRESSED_STYLE,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => {
      isPendingRef.current = false;
    });
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...props}
    />
  );
}
