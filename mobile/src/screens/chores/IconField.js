import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import FieldFrame from '../../components/forms/FieldFrame.js';
import Icon from '../../components/Icon.js';
import PressableArea from '../../components/PressableArea.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII, SIZES, SPACING } from '../../theme/index.js';

const TASK_ICON_NAMES = [
  ...['star', 'bed', 'shirt', 'restaurant', 'happy', 'water', 'bag-handle', 'book', 'paw', 'trash', 'cube'],
  ...['sparkles', 'leaf', 'basket', 'pencil', 'footsteps', 'musical-notes', 'football', 'car', 'medkit', 'moon'],
];

/** Picks the picture by which a child who cannot read yet recognises a task or a reward. */
export default function IconField({ iconNames = TASK_ICON_NAMES, value, onChange, ...frameProps }) {
  const { t } = useTranslation();
  const palette = usePalette();
  // The initial choice comes first, so that it is in view.
  const [orderedIconNames] = useState(() => [...new Set([value, ...iconNames])]);
  return (
    <FieldFrame label={t('chores.picture')} {...frameProps}>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={t('chores.picture')} style={styles.row}>
          {orderedIconNames.map((iconName) => (
            <PressableArea
              key={iconName}
              role="radio"
              aria-checked={iconName === value}
              aria-label={t(`taskIcon.${iconName}`)}
              onPress={() => onChange(iconName)}
              style={[styles.option, { backgroundColor: iconName === value ? palette.accentFill : palette.accentTint }]}
            >
              <Icon name={iconName} size={22} tone={iconName === value ? 'onFill' : 'accent'} />
            </PressableArea>
          ))}
        </View>
      </ScrollView>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  option: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
