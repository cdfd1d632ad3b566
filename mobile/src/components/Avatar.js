import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';
import { useAvatarUri } from '../hooks/useAvatarUri.js';
import { applyOpacity, RADII } from '../theme/index.js';
import Icon from './Icon.js';
import Typography from './Typography.js';

/** Covers the initial once loaded. expo-image's disk cache would outlive a sign-out, so it is not used. */
function AvatarPhoto({ member }) {
  const uri = useAvatarUri(member);
  return (
    uri && (
      <Image source={{ uri }} cachePolicy="memory" recyclingKey={member.avatarUrl} style={StyleSheet.absoluteFill} />
    )
  );
}

/** Decorative: show or announce the name beside it. `member` is a membership, or undefined for a former member. */
export default memo(function Avatar({ member, size = 38 }) {
  const palette = usePalette();
  const color = palette.members[member?.color] ?? palette.outline;
  const shape = { width: size, height: size, borderColor: color, backgroundColor: applyOpacity(color, 0.2) };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {member ? (
        <Typography
          variant="heading"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {[...member.displayName][0].toUpperCase()}
        </Typography>
      ) : (
        <Icon name="person" size={size / 2} tone="muted" />
      )}
      {Boolean(member?.avatarUrl) && <AvatarPhoto member={member} />}
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: {
    borderWidth: 2,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
