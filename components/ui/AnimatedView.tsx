import type { Ref } from "react";
import { View, type ViewProps } from "react-native";
import Animated from "react-native-reanimated";

export const SPRING_CONFIG = { damping: 30, stiffness: 340, mass: 0.7, overshootClamping: true };

function StyledView(props: ViewProps & { ref?: Ref<View> }) {
  return <View {...props} />;
}

/** An animated view that accepts `className`, which NativeWind applies to core components only. */
export const AnimatedView = Animated.createAnimatedComponent(StyledView);
