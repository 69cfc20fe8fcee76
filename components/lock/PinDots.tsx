import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { AnimatedView } from "~/components/ui/AnimatedView";
import { mergeClassNames } from "~/components/ui/merge-class-names";

const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];
const SHAKE_STEP_MS = 55;

interface PinDotsProps {
  dotCount: number;
  digitCount: number;
  /** Each increase shakes the dots and vibrates. */
  rejectionCount: number;
}

export function PinDots({ dotCount, digitCount, rejectionCount }: PinDotsProps) {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount === 0) return;

    void notificationAsync(NotificationFeedbackType.Error);
    const steps = SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [offset, rejectionCount]);

  return (
    <AnimatedView
      accessible
      role="img"
      aria-label={t("lock.enteredDigits", { digitCount })}
      className="flex-row gap-4 py-1"
      style={shakeStyle}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          className={mergeClassNames(
            "h-[13px] w-[13px] rounded-full",
            index < digitCount ? "bg-primary" : "bg-input"
          )}
        />
      ))}
    </AnimatedView>
  );
}
