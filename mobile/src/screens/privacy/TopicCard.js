import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import IconSquare from '../../components/IconSquare.js';
import Typography from '../../components/Typography.js';
import { SPACING } from '../../theme/index.js';

/** Each line of `text` is a paragraph. */
export default function TopicCard({ iconName, tone, title, text, children }) {
  return (
    <Card>
      <View style={styles.header}>
        <IconSquare iconName={iconName} tone={tone} size={34} />
        <Typography role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
          {title}
        </Typography>
      </View>
      {text.split('\n').map((paragraph) => (
        <Typography key={paragraph} tone="secondary">
          {paragraph}
        </Typography>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
