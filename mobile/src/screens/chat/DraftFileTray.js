import { isPhoto } from '@porchlight/common/chat';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII, SPACING } from '../../theme/index.js';
import FileLabel from './FileLabel.js';
import Thumbnail from './Thumbnail.js';

export default function DraftFileTray({ files, onRemove }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.tray}
      contentContainerStyle={styles.content}
    >
      {files.map((file) => (
        <View key={file.id} style={[styles.item, { backgroundColor: palette.card, borderColor: palette.border }]}>
          {isPhoto(file) ? (
            <View style={styles.photo}>
              <Thumbnail messageId={null} photoId={file.id} />
            </View>
          ) : (
            <FileLabel file={file} numberOfLines={1} />
          )}
          <IconButton
            iconName="close"
            tone="muted"
            size={18}
            label={t('attachment.remove', { name: file.name })}
            onPress={() => onRemove(file)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0 },
  content: { gap: SPACING.sm },
  item: {
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: 6,
    borderRadius: RADII.lg,
    borderWidth: 1,
  },
  photo: { width: 64, height: 52, borderRadius: RADII.md, overflow: 'hidden' },
});
