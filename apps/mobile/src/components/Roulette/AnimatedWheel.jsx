import Animated from "react-native-reanimated";
import { useWheelAnimation } from "@/hooks/useWheelAnimation";
import { Wheel } from "./Wheel";

export function AnimatedWheel({ size, segments, winningSegment, onStop }) {
  const animatedStyles = useWheelAnimation(segments, winningSegment, onStop);
  return (
    <Wheel
      size={size}
      segments={segments}
      MovingView={Animated.View}
      {...animatedStyles}
    />
  );
}
