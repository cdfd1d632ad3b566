import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';
import { RADII, SIZES, SPACING } from '../theme/index.js';
import ActionGradient from './ActionGradient.js';
import Icon from './Icon.js';
import PressableArea from './PressableArea.js';
import Typography from './Typography.js';

const VARIANTS = {
  primary: { tone: 'onFill', fill: 'accentFill' },
  danger: { tone: 'onFill', fill: 'dangerFill' },
  secondary: { tone: 'text', fill: 'card', hasBorder: true },
  text: { tone: 'accent', fill: 'transparent' },
  mutedText: { tone: 'muted', fill: 'transparent' },
  dangerText: { tone: 'error', fill: 'transparent' },
};

export default function Button({
  label,
  iconName,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const palette = usePalette();
  const { tone, fill, hasBorder } = VARIANTS[variant];
  const borderRadius = isCompact ? RADII.pill : RADII.md;
  return (
    <PressableArea
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        { borderRadius, backgroundColor: palette[fill] },
        hasBorder && { borderWidth: 1, borderColor: palette.border },
        variant === 'primary' && { boxShadow: isCompact ? palette.smallShadow : palette.largeShadow },
        style,
      ]}
      {...pressableProps}
    >
      {variant === 'primary' && <ActionGradient style={[StyleSheet.absoluteFill, { borderRadius }]} />}
      {isBusy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {!isBusy && iconName && <Icon name={iconName} size={18} tone={tone} />}
      <Typography variant="button" tone={tone} align="center" style={styles.label}>
        {label}
      </Typography>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  compactButton: { minHeight: SIZES.touchTarget },
  label: { flexShrink: 1 },
});
