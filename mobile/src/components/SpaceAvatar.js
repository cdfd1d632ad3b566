import { StyleSheet } from 'react-native';
import ActionGradient from './ActionGradient.js';
import Icon from './Icon.js';

export const SPACE_TYPE_ICON_NAMES = {
  household: 'home',
  coparent: 'heart',
  class: 'school',
  team: 'football',
  club: 'people',
  other: 'shapes',
};

export default function SpaceAvatar({ space, size = 56 }) {
  return (
    <ActionGradient style={[styles.avatar, { width: size, height: size, borderRadius: size * 0.29 }]}>
      <Icon name={SPACE_TYPE_ICON_NAMES[space.type]} size={size / 2} tone="onFill" />
    </ActionGradient>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
