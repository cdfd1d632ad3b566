import { getMessageFiles, isPhoto } from '@porchlight/common/chat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PressableArea from '../../components/PressableArea.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { RADII, SPACING } from '../../theme/index.js';
import FileLabel from './FileLabel.js';
import FileSheet from './FileSheet.js';
import Thumbnail from './Thumbnail.js';
import { useInsetColor } from './useInsetColor.js';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

function getSinglePhotoStyle({ aspectRatio }) {
  return { width: '100%', aspectRatio: Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, aspectRatio)) };
}

/** While the message is in the outbox, a press acts as a long press. */
export default function MessageAttachments({ message, isOnFill, onLongPress }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { openSheet } = useOverlays();
  const backgroundColor = useInsetColor(isOnFill);
  const messageId = message.files ? null : message.id;
  const files = message.files ?? getMessageFiles(message);
  const photos = files.filter(isPhoto);
  const getPressProps = (onPress) => ({ onPress: messageId ? onPress : onLongPress, onLongPress });

  return (
    <>
      {photos.length > 0 && (
        <View style={styles.photoGrid}>
          {photos.map((photo) => (
            <PressableArea
              key={photo.id}
              aria-label={t('attachment.viewPhoto', { name: photo.name })}
              style={photos.length === 1 ? getSinglePhotoStyle(photo) : styles.gridPhoto}
              {...getPressProps(() => openRoute('PhotoViewer', { messageId, photoId: photo.id }))}
            >
              <Thumbnail messageId={messageId} photoId={photo.id} isOnFill={isOnFill} />
            </PressableArea>
          ))}
        </View>
      )}
      {files
        .filter((file) => !isPhoto(file))
        .map((file) => (
          <PressableArea
            key={file.id}
            style={[styles.file, { backgroundColor }]}
            {...getPressProps(() => openSheet(FileSheet, { message, file }))}
          >
            <FileLabel file={file} isOnFill={isOnFill} />
          </PressableArea>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  photoGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: 3, borderRadius: RADII.lg, overflow: 'hidden' },
  gridPhoto: { flexGrow: 1, flexBasis: '40%', height: 124 },
  file: { padding: SPACING.sm, borderRadius: RADII.lg },
});
