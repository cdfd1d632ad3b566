import { StyleSheet, View } from 'react-native';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { applyOpacity } from '../../theme/index.js';
import { getEventColors } from './assignees.js';
import ColorStripe from './ColorStripe.js';

const BLOCK_TEXT_MAX_SCALE = 1.15;
export const BLOCK_LINE_HEIGHT = 16;

/**
 * An event drawn in a grid. It is decorative: the control that contains it or lies beneath it has the name. With
 * verticalLength, the title runs that many points down the block.
 */
export default function EventBlock({ event, members, lineCount = 1, verticalLength, style }) {
  const colors = getEventColors(event, members, usePalette());
  return (
    <View style={[styles.block, style]}>
      <ColorStripe colors={colors.map((color) => applyOpacity(color, 0.28))} style={StyleSheet.absoluteFill} />
      <ColorStripe colors={colors} style={styles.edge} />
      <View style={verticalLength ? [styles.verticalFrame, { width: verticalLength }] : styles.frame}>
        <Typography
          variant="badge"
          maxScale={verticalLength ? 1 : BLOCK_TEXT_MAX_SCALE}
          numberOfLines={verticalLength ? 1 : lineCount}
          style={styles.title}
        >
          {event.title}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, flexDirection: 'row', borderRadius: 4, overflow: 'hidden' },
  edge: { width: 3 },
  frame: { flex: 1 },
  verticalFrame: {
    position: 'absolute',
    left: BLOCK_LINE_HEIGHT + 1,
    transformOrigin: 'left top',
    transform: [{ rotate: '90deg' }],
  },
  title: { paddingLeft: 2, paddingTop: 1, fontWeight: '600' },
});
