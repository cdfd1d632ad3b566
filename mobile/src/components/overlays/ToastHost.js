import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { hideToast, selectTopmostSheetId } from '../../store/overlays.js';
import { RADII, SIZES, SPACING } from '../../theme/index.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import { TONE_ICON_NAMES } from '../Notice.js';
import PressableArea from '../PressableArea.js';
import Typography from '../Typography.js';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/** Clears the floating tab bar, and a composer on a screen without one. */
const BOTTOM_OFFSET = SPACING.lg + SIZES.tabBarHeight + SPACING.sm;

function ToastCard({ toast }) {
  const { t } = useTranslation();
  const { overlayStore } = useRuntime();
  const palette = usePalette();
  const { message, tone, actionLabel, onAction } = toast;
  const { fill, border, icon } = palette.toasts[tone];
  const [runToastAction] = useAction(() => {
    hideToast(overlayStore);
    return onAction();
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      () => hideToast(overlayStore),
      onAction || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [overlayStore, message, tone, onAction]);

  return (
    <Animated.View
      entering={FadeIn.duration(200)}
      style={[styles.toast, { backgroundColor: fill, borderColor: border, boxShadow: palette.floatingShadow }]}
    >
      <Icon name={TONE_ICON_NAMES[tone]} color={icon} />
      <Typography
        role={tone === 'error' ? 'alert' : 'status'}
        variant="bodyStrong"
        tone="onFill"
        numberOfLines={4}
        style={styles.message}
      >
        {message}
      </Typography>
      {onAction && (
        <PressableArea onPress={() => runToastAction()} style={styles.action}>
          <Typography variant="button" tone="onFill" style={styles.actionLabel}>
            {actionLabel}
          </Typography>
        </PressableArea>
      )}
      <IconButton
        iconName="close"
        size={18}
        tone="onFill"
        label={t('action.dismiss')}
        onPress={() => hideToast(overlayStore)}
      />
    </Animated.View>
  );
}

/** The toast is at the bottom of the window, or at the top while a sheet occupies the bottom. */
function ToastFrame({ children }) {
  const hasOpenSheet = useStore(useRuntime().overlayStore, (state) => selectTopmostSheetId(state) !== undefined);
  const { top, bottom } = useSafeAreaInsets();
  const margins = hasOpenSheet
    ? { marginTop: top + SPACING.sm }
    : { marginTop: 'auto', marginBottom: bottom + BOTTOM_OFFSET };
  return <View style={[styles.frame, margins]}>{children}</View>;
}

export default function ToastHost() {
  const toast = useStore(useRuntime().overlayStore, (state) => state.toast);
  // KeyboardAvoidingView stays mounted, because it learns the keyboard's height only from keyboard events.
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.host]}>
      {toast && (
        <ToastFrame>
          <ToastCard key={toast.id} toast={toast} />
        </ToastFrame>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: 'box-none' },
  frame: { marginHorizontal: SPACING.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: SIZES.sheetWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADII.md,
    borderWidth: 1,
  },
  message: { flex: 1, padding: SPACING.sm },
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
