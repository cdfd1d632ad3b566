import BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SheetContext } from '../../context/contexts.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useIsSheetClosing } from '../../hooks/useOverlays.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { selectTopmostSheetId } from '../../store/overlays.js';
import { RADII, SIZES, SPACING } from '../../theme/index.js';
import IconButton from '../IconButton.js';
import Typography from '../Typography.js';
import Backdrop from './Backdrop.js';
import SheetBody from './SheetBody.js';

/** The default easing barely moves in its first three frames. */
export const SHEET_ANIMATION = { duration: 200, easing: Easing.out(Easing.cubic) };
const MAX_HEIGHT_RATIO = 0.9;

function SheetBackground({ style }) {
  const palette = usePalette();
  return <View style={[style, styles.background, { backgroundColor: palette.raised, borderColor: palette.border }]} />;
}

function SheetHandle() {
  const palette = usePalette();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: palette.outline }]} />
    </View>
  );
}

/**
 * The frame of a component opened with openSheet. With hasUnsavedChanges, closing asks first. onOpen is called once,
 * when the opening animation ends. `footer` is the main action, which stays in view while the content scrolls.
 */
export default function Sheet({ title, hasUnsavedChanges = false, onOpen, footer, children }) {
  const { t } = useTranslation();
  const { overlayStore } = useRuntime();
  const { sheetId, requestClose, markUnsaved } = useContext(SheetContext);
  const isClosing = useIsSheetClosing();
  const isTopmost = useStore(overlayStore, (state) => selectTopmostSheetId(state) === sheetId);
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef(null);
  const pendingOnOpenRef = useRef(onOpen);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  // A new onChange or onClose makes the library rebuild its worklets.
  const handleIndexChange = useCallback(
    (index) => {
      if (index === 0 && selectTopmostSheetId(overlayStore.getState()) === sheetId) pendingOnOpenRef.current?.();
      pendingOnOpenRef.current = null;
    },
    [overlayStore, sheetId],
  );
  const handleClose = useCallback(async () => {
    if (!(await requestClose())) sheetRef.current?.expand();
  }, [requestClose]);

  useHardwareBack(isTopmost, requestClose);
  useEffect(() => (hasUnsavedChanges ? markUnsaved() : undefined), [hasUnsavedChanges, markUnsaved]);
  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={requestClose} style={styles.container}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Backdrop onPress={requestClose} />
      </Animated.View>
      <View style={styles.column}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={SHEET_ANIMATION}
          topInset={top}
          maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
          enablePanDownToClose
          enableContentPanningGesture={false}
          // A factor above 0 adds padding below the window, which focusing an input can scroll into view.
          overDragResistanceFactor={0}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onChange={handleIndexChange}
          onClose={handleClose}
        >
          <SheetBody footer={footer} isTopmost={isTopmost}>
            <View style={styles.header}>
              <Typography role="heading" aria-level={2} variant="sheetTitle" style={styles.title}>
                {title}
              </Typography>
              <IconButton iconName="close" tone="muted" label={t('action.close')} onPress={requestClose} />
            </View>
            {children}
          </SheetBody>
        </BottomSheet>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: SIZES.sheetWidth, alignSelf: 'center', pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  handle: { width: 40, height: 4, borderRadius: RADII.pill },
  header: { flexDirection: 'row', marginRight: -SPACING.md, marginBottom: -SPACING.xs },
  title: { flex: 1, minWidth: 0, alignSelf: 'center' },
});
