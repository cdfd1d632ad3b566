import { useContext } from 'react';
import { AppearanceContext } from '../context/contexts.js';
import { getTextStyles } from '../theme/textStyles.js';

export function usePalette() {
  return useContext(AppearanceContext).palette;
}

export function useTextScale() {
  return useContext(AppearanceContext).textScale;
}

export function useTextStyle(variant) {
  return getTextStyles(useTextScale())[variant];
}
