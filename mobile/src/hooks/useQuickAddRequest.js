import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls onAdd once when the screen is opened with the param `isAdding`. A form opened this way belongs to the module's
 * screen, so the user sees what they added, and the form closes with the screen if the module is turned off.
 */
export function useQuickAddRequest(onAdd) {
  const navigation = useNavigation();
  const { isAdding } = useRoute().params;
  const handleRequest = useEffectEvent(() => {
    navigation.setParams({ isAdding: undefined });
    onAdd?.();
  });
  useEffect(() => {
    if (isAdding) handleRequest();
  }, [isAdding]);
}
