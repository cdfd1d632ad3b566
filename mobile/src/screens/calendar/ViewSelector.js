import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PressableArea from '../../components/PressableArea.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { SIZES, SPACING } from '../../theme/index.js';

export default function ViewSelector({ viewNames, value, onChange }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={t('calendar.view')} style={[styles.row, { borderColor: palette.divider }]}>
      {viewNames.map((name) => (
        <PressableArea
          key={name}
          role="radio"
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.option, { borderColor: name === value ? palette.accent : palette.transparent }]}
        >
          <Typography variant="bodyStrong" tone={name === value ? 'accent' : 'muted'} numberOfLines={1}>
            {t(`calendar.view.${name}`)}
          </Typography>
        </PressableArea>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  option: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
  },
});
