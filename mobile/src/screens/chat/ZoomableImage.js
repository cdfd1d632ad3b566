import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import LoadingState from '../../components/LoadingState.js';
import { usePalette } from '../../hooks/useAppearance.js';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Keeps the edges of the scaled image outside the frame. */
function clampOffset({ x, y }, scale, { width, height }) {
  'worklet';
  const overflowRatio = (scale - 1) / 2;
  return {
    x: clamp(x, -width * overflowRatio, width * overflowRatio),
    y: clamp(y, -height * overflowRatio, height * overflowRatio),
  };
}

/** Zooms on a pinch or a double tap. When it is not zoomed, a swipe calls onSwipe with 1 (leftward) or -1. */
export default function ZoomableImage({ uri, label, isLoading, onSwipe }) {
  const palette = usePalette();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const frameSize = useSharedValue({ width: 0, height: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = clampOffset(offset.get(), scale.get(), frameSize.get());
      offset.set(clampOffset({ x: x + changeX, y: y + changeY }, scale.get(), frameSize.get()));
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const imageStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get(), scale.get(), frameSize.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => frameSize.set({ width: layout.width, height: layout.height })}
        style={[styles.frame, { backgroundColor: palette.backdrop }]}
      >
        <Animated.View style={[styles.image, imageStyle]}>
          {!uri && isLoading && <LoadingState />}
          {uri && (
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="memory"
              allowDownscaling={false}
              style={styles.image}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, image: { flex: 1, pointerEvents: 'none' } });
