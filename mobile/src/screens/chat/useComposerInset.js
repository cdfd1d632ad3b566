import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribeToKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) => Keyboard.addListener(name, onChange));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The height of the home bar, or 0 while the keyboard covers it. */
export function useComposerInset() {
  const { bottom } = useSafeAreaInsets();
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible()) ? 0 : bottom;
}
