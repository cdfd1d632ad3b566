import { StyleSheet } from 'react-native';
import Card from '../../components/Card.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII, SPACING } from '../../theme/index.js';

export default function CodeCard({ label, code, explanation, testID }) {
  const palette = usePalette();
  return (
    <Card style={[styles.card, { backgroundColor: palette.accentTint, borderColor: palette.accentBorder }]}>
      <Typography variant="label" tone="muted" align="center">
        {label}
      </Typography>
      <Typography testID={testID} selectable variant="code" maxScale={1.15} align="center">
        {code}
      </Typography>
      <Typography variant="secondary" tone="muted" align="center">
        {explanation}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingVertical: SPACING.xl, borderRadius: RADII.xl } });
