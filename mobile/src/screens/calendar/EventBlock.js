import { StyleSheet, View } from 'react-native';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { applyOpacity } from '../../theme/index.js';
import { getEventColors } from './assignees.js';
import ColorStripe from './ColorStripe.js';
import { wrapTitle } from './wrapTitle.js';

const BLOCK_TEXT_MAX_SCALE = 1.15;
export const BLOCK_LINE_HEIGHT = 16;
const TINT_OPACITY = 0.28;
const EDGE_WIDTH = 3;

/** An upper estimate of a title's mean character width at BLOCK_TEXT_MAX_SCALE. */
const CHARACTER_WIDTH = 7.5;

/**
 * An event drawn in a grid, in the absolute frame that `style` gives. It is decorative: the control that contains it or
 * lies beneath it has the name. With verticalLength, the title runs that many points down the block. A lineCount above
 * 1 requires `width`.
 */
export default function EventBlock({ event, members, lineCount = 1, width, verticalLength, style }) {
  const colors = getEventColors(event, members, usePalette());
  const tints = colors.map((color) => applyOpacity(color, TINT_OPACITY));
  // A busy week has hundreds of blocks, so the usual single color adds no view.
  const isStriped = colors.length > 1;
  const fill = isStriped ? styles.striped : [styles.plain, { backgroundColor: tints[0], borderLeftColor: colors[0] }];
  const isWrapped = lineCount > 1 && !verticalLength;
  const lines = isWrapped
    ? wrapTitle(event.title, { maxLineLength: (width - EDGE_WIDTH) / CHARACTER_WIDTH, maxLineCount: lineCount })
    : [event.title];
  return (
    <View style={[styles.block, fill, style]}>
      {isStriped && <ColorStripe colors={tints} style={StyleSheet.absoluteFill} />}
      {isStriped && <ColorStripe colors={colors} style={styles.edge} />}
      {(lines ?? [event.title]).map((text, index) => (
        <Typography
          key={index}
          variant="badge"
          maxScale={verticalLength ? 1 : BLOCK_TEXT_MAX_SCALE}
          numberOfLines={lines ? 1 : lineCount}
          style={verticalLength ? [styles.title, styles.verticalTitle, { minWidth: verticalLength }] : styles.title}
        >
          {text}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', borderRadius: 4, overflow: 'hidden' },
  plain: { borderLeftWidth: EDGE_WIDTH },
  striped: { paddingLeft: EDGE_WIDTH },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: EDGE_WIDTH },
  title: { paddingLeft: 2, paddingTop: 1, fontWeight: '600' },
  verticalTitle: {
    left: BLOCK_LINE_HEIGHT + 1 - EDGE_WIDTH,
    transformOrigin: 'left top',
    transform: [{ rotate: '90deg' }],
  },
});
