import { usePalette } from '../../hooks/useAppearance.js';
import { applyOpacity } from '../../theme/index.js';

/** The background of a quotation or an attachment. isOnFill means that it lies in the user's own bubble. */
export function useInsetColor(isOnFill) {
  const palette = usePalette();
  return isOnFill ? applyOpacity(palette.backdrop, 0.22) : palette.recessed;
}
