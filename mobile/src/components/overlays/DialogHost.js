import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePalette } from '../../hooks/useAppearance.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { RADII, SIZES, SPACING } from '../../theme/index.js';
import Button from '../Button.js';
import IconSquare from '../IconSquare.js';
import Typography from '../Typography.js';
import Backdrop from './Backdrop.js';
import CoveredLayer from './CoveredLayer.js';

function ConfirmationDialog({ title, message, confirmLabel, cancelLabel, iconName, isDestructive = false, onAnswer }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const cancelDialog = () => onAnswer(false);
  useHardwareBack(true, cancelDialog);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={cancelDialog}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <Backdrop onPress={cancelDialog} />
      <ScrollView
        style={[styles.dialog, { backgroundColor: palette.raised, borderColor: palette.border }]}
        contentContainerStyle={styles.content}
      >
        <IconSquare
          iconName={iconName ?? (isDestructive ? 'warning-outline' : 'help-circle-outline')}
          tone={isDestructive ? 'error' : 'accent'}
          size={64}
        />
        <Typography role="heading" aria-level={2} variant="sheetTitle" align="center">
          {title}
        </Typography>
        <Typography tone="muted" align="center">
          {message}
        </Typography>
        <View style={styles.buttonRow}>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('action.cancel')}
            onPress={cancelDialog}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </View>
  );
}

export default function DialogHost({ children }) {
  const dialog = useStore(useRuntime().overlayStore, (state) => state.dialog);
  return (
    <>
      <CoveredLayer isCovered={Boolean(dialog)}>{children}</CoveredLayer>
      {dialog && <ConfirmationDialog {...dialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: SIZES.formWidth,
    maxHeight: '85%',
    borderRadius: RADII.xl,
    borderWidth: 1,
  },
  content: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  buttonRow: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
