import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../theme/index.js';

/** The contentContainerStyle that keeps a screen's list inside the gutters and clear of the tab bar and home bar. */
export function useContentPadding() {
  const { bottom } = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = bottom + SPACING.xl + (isInTab ? SIZES.tabBarHeight + SPACING.lg : 0);
  return useMemo(() => ({ paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom }), [paddingBottom]);
}
