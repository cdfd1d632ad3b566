import { useMemo } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import Typography from '../../components/Typography.js';
import { useAction } from '../../hooks/useAction.js';
import { isEmojiMessage } from './isEmojiMessage.js';
import { splitLinks } from './splitLinks.js';

function TextLink({ text, url, ...textProps }) {
  const [openLink] = useAction(() => Linking.openURL(url));
  return (
    <Typography role="link" variant="message" onPress={openLink} style={styles.link} {...textProps}>
      {text}
    </Typography>
  );
}

/** Text without a link lets touches through to the bubble's button. */
export default function MessageText({ text, isOnFill, onLongPress }) {
  const segments = useMemo(() => splitLinks(text), [text]);
  const hasLink = segments.some(({ url }) => url);
  return (
    <View style={[styles.container, !hasLink && styles.passive]}>
      <Typography
        accessibilityRole="text"
        variant={isEmojiMessage(text) ? 'hero' : 'message'}
        tone={isOnFill ? 'onFill' : 'text'}
        suppressHighlighting
        onLongPress={hasLink ? onLongPress : undefined}
      >
        {segments.map((segment, index) =>
          segment.url ? (
            <TextLink key={index} {...segment} tone={isOnFill ? 'onFill' : 'blue'} onLongPress={onLongPress} />
          ) : (
            segment.text
          ),
        )}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%' },
  passive: { pointerEvents: 'none' },
  link: { textDecorationLine: 'underline' },
});
