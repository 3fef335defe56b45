import { useEffect } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import Mascot from "../../../shared/components/Mascot";

const BOUNCE_HEIGHT = 12;

/** Bounces once on a celebration day. Reanimated skips the motion under "reduce motion". */
export default function BouncingMascot({ variant, width }) {
  const offset = useSharedValue(0);
  const bounceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    if (variant === "celebration") {
      offset.set(
        withSequence(
          withTiming(-BOUNCE_HEIGHT, { duration: 180 }),
          withTiming(0, { duration: 420, easing: Easing.bounce }),
        ),
      );
    }
  }, [variant, offset]);

  return (
    <Animated.View style={bounceStyle}>
      <Mascot variant={variant} width={width} />
    </Animated.View>
  );
}
