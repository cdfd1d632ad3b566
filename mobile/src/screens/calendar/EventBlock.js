import { StyleSheet, View } from 'react-native';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { applyOpacity } from '../../theme/index.js';
import { getEventColors } from './assignees.js';
import ColorStripe from './ColorStripe.js';

export const BLOCK_TEXT_MAX_SCALE = 1.15;
export const BLOCK_LINE_HEIGHT = 16;

/** An event drawn in a grid. It is decorative: the control that contains it or lies beneath it has the name. */
export default function EventBlock({ event, members, lineCount = 1, style }) {
  const colors = getEventColors(event, members, usePalette());
  return (
    <View style={[styles.block, style]}>
      <ColorStripe colors={colors.map((color) => applyOpacity(color, 0.28))} style={StyleSheet.absoluteFill} />
      <ColorStripe colors={colors} style={styles.edge} />
      {lineCount > 0 && (
        <Typography
          variant="badge"
          maxScale={BLOCK_TEXT_MAX_SCALE}
          numberOfLines={lineCount}
          ellipsizeMode="clip"
          style={styles.title}
        >
          {event.title}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, flexDirection: 'row', borderRadius: 4, overflow: 'hidden' },
  edge: { width: 3 },
  title: { flex: 1, paddingLeft: 2, paddingTop: 1, fontWeight: '600' },
});
