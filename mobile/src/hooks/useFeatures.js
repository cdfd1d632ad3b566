import { isModuleAvailable } from '@porchlight/common/modules';
import { useContext, useMemo } from 'react';
import { FeatureContext } from '../context/contexts.js';
import { useSpace } from './useSpace.js';

export function useAllFeatures() {
  return useContext(FeatureContext);
}

/** Inside a space, leaves out the modules that are off or closed to the user's role. */
export function useAvailableFeatures() {
  const features = useAllFeatures();
  const spaceContext = useSpace();
  return useMemo(
    () => features.filter(({ moduleId }) => !moduleId || !spaceContext || isModuleAvailable(moduleId, spaceContext)),
    [features, spaceContext],
  );
}
