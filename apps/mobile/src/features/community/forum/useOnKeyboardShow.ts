import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

/** Android reports the keyboard before `Screen` has made room for it. */
const LAYOUT_DELAY_MS = 100;

/** Calls `onShow` once the screen has shrunk for the keyboard. */
export function useOnKeyboardShow(onShow: () => void): void {
  const handleShow = useEffectEvent(onShow);
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      timeout = setTimeout(() => handleShow(), LAYOUT_DELAY_MS);
    });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, []);
}
