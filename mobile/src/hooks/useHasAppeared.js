import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** False while a stack screen has only ever been covered. A back swipe reveals a screen before it has the focus. */
export function useHasAppeared() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [hasAppeared, setHasAppeared] = useState(isFocused);
  if (isFocused && !hasAppeared) setHasAppeared(true);
  useEffect(
    () => navigation.addListener('transitionStart', ({ data }) => data.closing || setHasAppeared(true)),
    [navigation],
  );
  return hasAppeared;
}
