import { useEffect } from "react";
import {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { AnimatedView } from "./AnimatedView";
import { mergeClassNames } from "./merge-class-names";

const PULSE_DURATION_MS = 800;
/** A skeleton that is mounted off screen can wait indefinitely, so its animation must end. */
const FADE_COUNT = 14;
const MIN_OPACITY = 0.45;

/** A pulsing block that `className` sizes like the content it stands for. */
export function Skeleton({ className }: { className: string }) {
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), FADE_COUNT, true)
    );
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <AnimatedView
      aria-hidden
      className={mergeClassNames("rounded-md bg-muted", className)}
      style={style}
    />
  );
}
