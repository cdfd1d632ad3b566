import { StyleSheet, View } from 'react-native';
import IconSquare from '../../components/IconSquare.js';
import Typography from '../../components/Typography.js';
import { SPACING } from '../../theme/index.js';
import { formatFileSize } from './describeChat.js';

const ICON_NAMES_BY_MEDIA_TYPE = new Map([
  ['audio', 'musical-notes'],
  ['image', 'image'],
  ['video', 'videocam'],
]);

export default function FileLabel({ file, isOnFill = false, numberOfLines = 2 }) {
  const iconName = ICON_NAMES_BY_MEDIA_TYPE.get(file.mime.split('/')[0]) ?? 'document-text';
  return (
    <View style={styles.label}>
      <IconSquare iconName={iconName} tone={isOnFill ? 'onFill' : 'blue'} />
      <View style={styles.textColumn}>
        <Typography variant="bodyStrong" tone={isOnFill ? 'onFill' : 'text'} numberOfLines={numberOfLines}>
          {file.name}
        </Typography>
        <Typography variant="metadata" tone={isOnFill ? 'onFill' : 'muted'}>
          {formatFileSize(file.sizeBytes)}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  textColumn: { flexShrink: 1 },
});
