import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CheckMark from '../../../components/CheckMark.js';
import Icon from '../../../components/Icon.js';
import Pill from '../../../components/Pill.js';
import PressableArea from '../../../components/PressableArea.js';
import Typography from '../../../components/Typography.js';
import { usePalette } from '../../../hooks/useAppearance.js';
import { RADII, SPACING } from '../../../theme/index.js';

export default function TaskTile({ task: { text, iconName, isDone, points }, tone, onPress }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const colors = isDone
    ? { backgroundColor: palette.accentTint, borderColor: palette.accentFill }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <PressableArea
      role="checkbox"
      aria-checked={isDone}
      aria-label={points > 0 ? `${text}, ${t('chores.pointCount', { count: points })}` : text}
      onPress={onPress}
      style={[styles.tile, colors]}
    >
      <View style={styles.mark}>
        <CheckMark isChecked={isDone} size={22} />
      </View>
      <Icon name={iconName} size={42} tone={tone} />
      <Typography variant="bodyStrong" align="center" style={styles.text}>
        {text}
      </Typography>
      {points > 0 && <Pill iconName="star" tone="warning" label={`+${points}`} />}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 116,
    alignItems: 'center',
    gap: 6,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.xl,
    borderWidth: 2,
  },
  mark: { position: 'absolute', top: 6, right: 6 },
  text: { flexGrow: 1, alignSelf: 'stretch' },
});
