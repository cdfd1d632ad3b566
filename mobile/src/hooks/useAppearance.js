import { useContext } from 'react';
import { AppearanceContext } from '../context/contexts.js';
import { getTextStyle } from '../theme/index.js';

export function usePalette() {
  return useContext(AppearanceContext).palette;
}

export function useTextScale() {
  return useContext(AppearanceContext).textScale;
}

export function useTextStyle(variant, { maxScale = Infinity } = {}) {
  return getTextStyle(variant, Math.min(useTextScale(), maxScale));
}
