import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** Like zustand's useStore, but a change renders a covered screen only when that screen regains the focus. */
export function useFocusedStore(store, selector) {
  const navigation = useNavigation();
  const subscribeToStore = useCallback(
    (onChange) => {
      const unsubscribers = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribeToStore, () => selector(store.getState()));
}
