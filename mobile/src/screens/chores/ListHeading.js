import { StyleSheet } from 'react-native';
import Typography from '../../components/Typography.js';
import { SPACING } from '../../theme/index.js';

/** A section title that is an item of a FlashList. */
export default function ListHeading({ title, tone = 'muted' }) {
  return (
    <Typography role="heading" aria-level={2} variant="label" tone={tone} style={styles.heading}>
      {title}
    </Typography>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.xl, paddingBottom: SPACING.xs } });
