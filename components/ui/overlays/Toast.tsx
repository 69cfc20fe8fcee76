import { useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AnimatedView, SPRING_CONFIG } from "~/components/ui/AnimatedView";
import { Icon } from "~/components/ui/Icon";
import { TONES } from "~/components/ui/Notice";
import { Text } from "~/components/ui/Text";

const DURATIONS_MS = { success: 2_000, error: 6_000 };
const ENTRY_DISTANCE = 24;
/** Keeps the toast below the header's buttons, and away from the keyboard and the tab bar. */
const TOP_OFFSET = 64;

export interface ToastMessage {
  tone: keyof typeof DURATIONS_MS;
  title: string;
  message?: string;
}

export function Toast({ toast, onClose }: { toast: ToastMessage; onClose(): void }) {
  const { top } = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * ENTRY_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withSpring(1, SPRING_CONFIG));
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timer = setTimeout(onClose, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [onClose, progress, toast]);

  return (
    <AnimatedView
      className="absolute max-w-[90%] self-center"
      style={[{ top: top + TOP_OFFSET }, entryStyle]}
    >
      <Pressable
        role="alert"
        onPress={onClose}
        className="max-w-[440px] flex-row gap-2.5 rounded-2xl border border-input bg-muted px-4 py-3"
      >
        <Icon {...TONES[toast.tone]} />
        <View className="shrink">
          <Text variant="bodyMedium">{toast.title}</Text>
          {toast.message ? <Text variant="secondary">{toast.message}</Text> : null}
        </View>
      </Pressable>
    </AnimatedView>
  );
}
