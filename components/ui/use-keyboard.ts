import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** For an overlay, which the keyboard would otherwise cover. */
export function useDismissKeyboardOnMount(): void {
  useEffect(() => Keyboard.dismiss(), []);
}

/** For content outside a `Screen`, where `KeyboardAvoidingView` cannot tell its own position. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}
