import { getThumbnailId } from '@porchlight/common/chat';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';
import { useFileUri } from './useFileUri.js';
import { useInsetColor } from './useInsetColor.js';

/** Fills its parent. Images bypass expo-image's disk cache, which would keep the photo of a deleted message. */
export default function Thumbnail({ messageId, photoId, isOnFill = false }) {
  const backgroundColor = useInsetColor(isOnFill);
  const { uri, errorMessage } = useFileUri({ messageId, fileId: getThumbnailId(photoId) });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor }]}>
      {uri ? (
        <Image source={{ uri }} alt="" recyclingKey={photoId} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon
          name={errorMessage ? 'cloud-offline-outline' : 'image-outline'}
          size={28}
          tone={isOnFill ? 'onFill' : 'muted'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
