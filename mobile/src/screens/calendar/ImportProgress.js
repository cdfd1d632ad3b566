import { StyleSheet, View } from 'react-native';
import ProgressBar from '../../components/ProgressBar.js';
import Typography from '../../components/Typography.js';
import { SPACING } from '../../theme/index.js';

export default function ImportProgress({ label, fraction }) {
  return (
    <View style={styles.container}>
      <Typography variant="bodyStrong">{label}</Typography>
      <ProgressBar label={label} value={Math.round(fraction * 100)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingVertical: SPACING.sm },
});
