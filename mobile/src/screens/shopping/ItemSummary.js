import { StyleSheet, View } from 'react-native';
import CheckMark from '../../components/CheckMark.js';
import Pill from '../../components/Pill.js';
import Typography from '../../components/Typography.js';
import { SPACING } from '../../theme/index.js';

/** Returns the accessible name of a control that shows an ItemSummary. */
export function getItemLabel({ text, qty }) {
  return qty ? `${text}, ${qty}` : text;
}

/** The check mark, name and quantity of a row. The quantity wraps below a long name. */
export default function ItemSummary({ text, qty, detail, isChecked, isDone = false }) {
  return (
    <>
      <CheckMark isChecked={isChecked} />
      <View style={styles.content}>
        <Typography variant="rowTitle" tone={isDone ? 'muted' : 'text'} style={[styles.name, isDone && styles.done]}>
          {text}
        </Typography>
        {Boolean(qty) && (
          <View style={styles.name}>
            <Pill label={qty} tone={isDone ? 'muted' : 'accent'} />
          </View>
        )}
        {Boolean(detail) && (
          <Typography variant="metadata" tone="muted" numberOfLines={2} style={styles.detail}>
            {detail}
          </Typography>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 3 },
  name: { maxWidth: '100%' },
  done: { textDecorationLine: 'line-through' },
  detail: { width: '100%' },
});
