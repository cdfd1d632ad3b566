import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 60;
const FADE_DISTANCE = 400;
const PROJECTION_SECONDS = 0.1;
const SETTLE_ANIMATION = { duration: 180 };

/** Follows a horizontal drag. Calls onSwipe with 1 after a swipe to the left and with -1 after one to the right. */
export default function SwipeArea({ onSwipe, style, children }) {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));
  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (!isCompleted || Math.abs(distance) < SWIPE_DISTANCE) {
        offset.set(withTiming(0, SETTLE_ANIMATION));
        return;
      }
      const direction = distance < 0 ? 1 : -1;
      scheduleOnRN(onSwipe, direction);
      offset.set(withSequence(withTiming(direction * FADE_DISTANCE, { duration: 0 }), withTiming(0, SETTLE_ANIMATION)));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
