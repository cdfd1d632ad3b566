import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Icon from '../../../components/Icon.js';

const DURATION_MS = 1200;
const STAR_COUNT = 18;
const STAR_TONES = ['warning', 'accent', 'success', 'blue', 'error'];
const DISTANCES = [150, 110, 75];

function FlyingStar({ index, progress }) {
  const angle = (2 * Math.PI * index) / STAR_COUNT;
  const distance = DISTANCES[index % DISTANCES.length];
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: 1 - fraction ** 8,
      transform: [
        { translateX: Math.cos(angle) * distance * fraction },
        { translateY: Math.sin(angle) * distance * fraction },
        { rotate: `${fraction * 200}deg` },
        { scale: 0.4 + fraction },
      ],
    };
  });
  return (
    <Animated.View style={[styles.star, animatedStyle]}>
      <Icon name="star" size={22} tone={STAR_TONES[index % STAR_TONES.length]} />
    </Animated.View>
  );
}

/** Plays once from the centre of its parent, then calls `onEnd(null)`. Reanimated skips it under Reduce Motion. */
export default function StarBurst({ onEnd }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
    const timer = setTimeout(() => onEnd(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [progress, onEnd]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.burst]}>
      {Array.from({ length: STAR_COUNT }, (_value, index) => (
        <FlyingStar key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  star: { position: 'absolute' },
});
