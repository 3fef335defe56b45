import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 60;
// A short, fast swipe counts for the distance that it would cover in this time.
const MOMENTUM_SECONDS = 0.15;
const ENTRY_DISTANCE = 120;
const FADE_DISTANCE = 300;

/**
 * Content that follows a horizontal drag. A vertical drag is left to the list around it.
 * @prop {Function} [onNext] Called after a swipe to the left. Without it, the content returns.
 * @prop {Function} [onPrevious] The same for a swipe to the right.
 */
export default function SwipeArea({ testID, onPrevious, onNext, children }) {
  const offset = useSharedValue(0);

  const panGesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * MOMENTUM_SECONDS;
      const onSwipe = distance < 0 ? onNext : onPrevious;
      if (isCompleted && onSwipe && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe);
        offset.set(-Math.sign(distance) * ENTRY_DISTANCE);
      }
      offset.set(withTiming(0));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
