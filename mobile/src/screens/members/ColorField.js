import { MEMBER_COLOR_NAMES } from '@porchlight/common/spaces';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FieldFrame from '../../components/forms/FieldFrame.js';
import Icon from '../../components/Icon.js';
import PressableArea from '../../components/PressableArea.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII, SIZES, SPACING } from '../../theme/index.js';

export default function ColorField({ value, onChange }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <FieldFrame label={t('members.colorNamed', { colorName: t(`memberColor.${value}`) })}>
      <View role="radiogroup" aria-label={t('members.color')} style={styles.grid}>
        {MEMBER_COLOR_NAMES.map((colorName) => (
          <PressableArea
            key={colorName}
            role="radio"
            aria-label={t(`memberColor.${colorName}`)}
            aria-checked={colorName === value}
            onPress={() => onChange(colorName)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: palette.members[colorName] }]}>
              {colorName === value && <Icon name="checkmark" size={22} tone="onFill" />}
            </View>
          </PressableArea>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', height: SIZES.touchTarget, padding: SPACING.xs },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sm },
});
