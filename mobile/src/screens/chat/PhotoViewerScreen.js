import { getMessageFiles, getMessageTime, getThumbnailId, isPhoto } from '@porchlight/common/chat';
import { messageDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import Notice from '../../components/Notice.js';
import Typography from '../../components/Typography.js';
import { useCurrentMinute, useDeviceTimeZone } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatInstant } from '../../i18n/formatDates.js';
import { SPACING } from '../../theme/index.js';
import { getSenderName } from './describeChat.js';
import ExportButtons from './ExportButtons.js';
import { useFileUri } from './useFileUri.js';
import ZoomableImage from './ZoomableImage.js';

/** onStep receives -1 for the previous photo and 1 for the next. */
function PhotoPage({ message, photos, index, onStep }) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const photo = photos[index];
  const thumbnail = useFileUri({ messageId: message.id, fileId: getThumbnailId(photo.id) });
  const original = useFileUri({ messageId: message.id, fileId: photo.id, sizeBytes: photo.sizeBytes });
  return (
    <>
      <ZoomableImage
        uri={original.uri ?? thumbnail.uri}
        label={photo.name}
        isLoading={!original.uri && !original.errorMessage}
        onSwipe={onStep}
      />
      <View style={[contentPadding, styles.footer]}>
        {photos.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              iconName="chevron-back"
              label={t('attachment.previousPhoto')}
              isDisabled={index === 0}
              onPress={() => onStep(-1)}
            />
            <Typography variant="chip">
              {t('attachment.position', { position: index + 1, total: photos.length })}
            </Typography>
            <IconButton
              iconName="chevron-forward"
              label={t('attachment.nextPhoto')}
              isDisabled={index === photos.length - 1}
              onPress={() => onStep(1)}
            />
          </View>
        )}
        {original.errorMessage ? (
          <Notice tone="error" message={original.errorMessage}>
            <Button variant="secondary" isCompact label={t('action.retry')} onPress={original.retryDownload} />
          </Notice>
        ) : (
          <ExportButtons message={message} file={photo} shareLabel={t('action.share')} />
        )}
      </View>
    </>
  );
}

export default function PhotoViewerScreen({ route, navigation }) {
  const { messageId, photoId } = route.params;
  const { t } = useTranslation();
  const { spaceId, membership } = useSpace();
  const { documentsById, loadState } = useCollection(spaceId, messageDefinition);
  const { membersById } = useMembers(spaceId);
  const now = useCurrentMinute();
  const timeZone = useDeviceTimeZone();
  const message = documentsById.get(messageId);
  const photos = message ? getMessageFiles(message).filter(isPhoto) : [];
  const index = photos.findIndex(({ id }) => id === photoId);

  function showAdjacentPhoto(offset) {
    const photo = photos[index + offset];
    if (photo) navigation.setParams({ photoId: photo.id });
  }

  if (index === -1) {
    return (
      <ScreenLayout title={t('attachment.photoCount', { count: 1 })} loadState={loadState}>
        <EmptyState iconName="image-outline" title={t('error.attachment-not-found')} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={getSenderName(membersById.get(message.senderId), membership.userId)}
      subtitle={formatInstant(getMessageTime(message), { now, timeZone })}
    >
      <PhotoPage key={photoId} message={message} photos={photos} index={index} onStep={showAdjacentPhoto} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginTop: -SPACING.sm },
});
