import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAllFeatures } from './useFeatures.js';
import { useSpace } from './useSpace.js';

/** Returns `openRoute(name, params)` for any stack screen or tab. params.spaceId defaults to the current space. */
export function useOpenRoute() {
  const navigation = useNavigation();
  const features = useAllFeatures();
  const currentSpaceId = useSpace()?.spaceId;
  return useCallback(
    (name, { spaceId = currentSpaceId, ...params } = {}) => {
      const { scope } = features.flatMap(({ routes }) => routes).find((route) => route.name === name);
      if (scope === 'tab') navigation.navigate('Space', { spaceId, screen: name, params }, { pop: true });
      else navigation.navigate(name, scope === 'space' ? { spaceId, ...params } : params, { pop: true });
    },
    [navigation, features, currentSpaceId],
  );
}
