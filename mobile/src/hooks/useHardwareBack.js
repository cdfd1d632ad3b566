import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While isEnabled, Android's back button calls onBack instead of leaving the screen. BackHandler calls the latest
 * subscriber first, so a render must not subscribe again: a sheet would take precedence over the dialog above it.
 */
export function useHardwareBack(isEnabled, onBack) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
