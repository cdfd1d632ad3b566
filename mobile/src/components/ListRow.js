import { PixelRatio, StyleSheet, View } from 'react-native';
import { useTextScale } from '../hooks/useAppearance.js';
import { SPACING } from '../theme/index.js';
import Icon from './Icon.js';
import IconSquare from './IconSquare.js';
import PressableArea from './PressableArea.js';
import Typography from './Typography.js';

const TITLE_LINE_COUNT = 4;

/** With onPress the row is one control, so `leading` and `trailing` must not contain another. */
export default function ListRow({
  title,
  subtitle,
  iconName,
  iconTone,
  titleTone,
  leading,
  trailing,
  hasChevron = false,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? PressableArea : View;
  const titleLineCount = Math.ceil(TITLE_LINE_COUNT * useTextScale() * PixelRatio.getFontScale());
  const titleText = (
    <Typography
      variant="rowTitle"
      tone={titleTone}
      numberOfLines={titleLineCount}
      style={!subtitle && styles.textColumn}
    >
      {title}
    </Typography>
  );
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {iconName && <IconSquare iconName={iconName} tone={iconTone} size={subtitle ? 44 : 34} />}
      {leading}
      {subtitle ? (
        <View style={styles.textColumn}>
          {titleText}
          <Typography variant="secondary" tone="muted">
            {subtitle}
          </Typography>
        </View>
      ) : (
        titleText
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  textColumn: { flex: 1, gap: 1 },
});
