import { BlurView } from 'expo-blur';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import ActionGradient from '../components/ActionGradient.js';
import Badge from '../components/Badge.js';
import Icon from '../components/Icon.js';
import Typography from '../components/Typography.js';
import { usePalette } from '../hooks/useAppearance.js';
import { useOverlays } from '../hooks/useOverlays.js';
import { RADII, SIZES, SPACING } from '../theme/index.js';
import QuickAddSheet from './QuickAddSheet.js';

function SpringButton({ contentStyle, children, ...pressableProps }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      onPressIn={() => scale.set(withTiming(0.82, { duration: 80 }))}
      onPressOut={() => scale.set(withSpring(1))}
      style={styles.button}
      {...pressableProps}
    >
      <Animated.View style={[contentStyle, scaleStyle]}>{children}</Animated.View>
    </Pressable>
  );
}

const TabButton = memo(function TabButton({ tab, spaceId, isActive, navigation }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { labelKey, iconName, useBadgeCount } = tab;
  const count = useBadgeCount(spaceId);
  const label = t(labelKey);
  return (
    <View style={styles.tab}>
      <SpringButton
        aria-label={count > 0 ? t('state.withUnreadCount', { label, count }) : label}
        aria-current={isActive ? 'page' : undefined}
        accessibilityState={{ selected: isActive }}
        onPress={() => navigation.navigate(tab.name)}
        contentStyle={[styles.tabContent, isActive && { backgroundColor: palette.accentTint }]}
      >
        {isActive && <View style={[styles.activeMarker, { backgroundColor: palette.accent }]} />}
        <Icon name={isActive ? iconName : `${iconName}-outline`} size={24} tone={isActive ? 'accent' : 'muted'} />
        {isActive && (
          <Typography variant="badge" tone="accent" maxScale={1} numberOfLines={1}>
            {label}
          </Typography>
        )}
      </SpringButton>
      <View style={styles.badgeArea}>
        <Badge count={count} isOverlay />
      </View>
    </View>
  );
});

const QuickAddButton = memo(function QuickAddButton() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { openSheet } = useOverlays();
  return (
    <SpringButton aria-label={t('quickAdd.title')} onPress={() => openSheet(QuickAddSheet)}>
      <ActionGradient style={[styles.addCircle, { boxShadow: palette.mediumShadow }]}>
        <Icon name="add" size={30} tone="onFill" />
      </ActionGradient>
    </SpringButton>
  );
});

export default memo(function FloatingTabBar({ tabs, spaceId, activeName, navigation, bottomInset }) {
  const palette = usePalette();
  const buttons = tabs.map((tab) => (
    <TabButton key={tab.name} tab={tab} spaceId={spaceId} isActive={tab.name === activeName} navigation={navigation} />
  ));
  const leftCount = Math.ceil(buttons.length / 2);

  return (
    <View style={[styles.container, { bottom: Math.max(bottomInset, SPACING.lg) }]}>
      <View
        role="navigation"
        style={[styles.bar, { borderColor: palette.accentBorder, boxShadow: palette.floatingShadow }]}
      >
        <BlurView intensity={60} tint={palette.mode} style={StyleSheet.absoluteFill} />
        <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.tabBar }]} />
        <View style={styles.half}>{buttons.slice(0, leftCount)}</View>
        <QuickAddButton />
        <View style={styles.half}>{buttons.slice(leftCount)}</View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: SIZES.formWidth,
    height: SIZES.tabBarHeight,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  half: { flex: 1, flexDirection: 'row' },
  button: { alignItems: 'center', justifyContent: 'center' },
  tab: { flex: 1, justifyContent: 'center' },
  badgeArea: { position: 'absolute', top: SPACING.sm, alignSelf: 'center', width: 58 },
  tabContent: { width: 58, height: 54, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: RADII.md },
  activeMarker: { width: 4, height: 4, borderRadius: RADII.pill },
  addCircle: { width: 58, height: 58, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
