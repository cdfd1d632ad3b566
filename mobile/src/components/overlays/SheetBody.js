import { BottomSheetView } from '@gorhom/bottom-sheet';
import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldErrorContext } from '../../context/contexts.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { SPACING } from '../../theme/index.js';
import { useScrollIntoView } from './useScrollIntoView.js';

/** Returns `[height, onLayout]` for the view in viewRef. The first measurement precedes the first paint. */
function useViewHeight(viewRef) {
  const [height, setHeight] = useState(0);
  useLayoutEffect(() => setHeight(viewRef.current.offsetHeight), [viewRef]);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}

/**
 * A sheet's scrolling content above its pinned footer. BottomSheetFooter is drawn over the scroll view, where it can
 * cover a field, so the footer is a sibling instead. The library keeps their container above the keyboard.
 */
export default function SheetBody({ footer, isTopmost, children }) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const footerRef = useRef(null);
  const { contentRef, scrollViewProps, fieldErrors } = useScrollIntoView(isTopmost);
  const [contentHeight, handleContentLayout] = useViewHeight(contentRef);
  const [footerHeight, handleFooterLayout] = useViewHeight(footerRef);
  const footerStyle = [styles.footer, { paddingBottom: Math.max(bottom, SPACING.lg), borderColor: palette.divider }];

  return (
    <FieldErrorContext value={fieldErrors}>
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} {...scrollViewProps}>
        <View
          ref={contentRef}
          onLayout={handleContentLayout}
          style={[styles.content, { paddingBottom: footer ? SPACING.lg : bottom + SPACING.xl }]}
        >
          {children}
        </View>
      </ScrollView>
      <View ref={footerRef} onLayout={handleFooterLayout} style={footer ? footerStyle : undefined}>
        {footer}
      </View>
      {/* The library sizes the sheet to its BottomSheetView, which is clipped here so that it occupies no space. */}
      <View style={styles.clippingBox}>
        {contentHeight > 0 && <BottomSheetView style={{ height: contentHeight + footerHeight }} />}
      </View>
    </FieldErrorContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
  footer: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  clippingBox: { height: 0, overflow: 'hidden' },
});
