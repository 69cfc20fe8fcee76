import { selectionAsync } from "expo-haptics";
import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "./Icon";
import { Text } from "./Text";

const TRIGGER_DISTANCE = 80;

interface SwipeActionProps {
  icon: LucideIcon;
  label: string;
  onSwipe(): void;
  /** Must be opaque, because the action is drawn behind it. */
  children: ReactNode;
}

/** Runs one action on a swipe to the left. The action also needs a visible control elsewhere. */
export function SwipeAction({ icon, label, onSwipe, children }: SwipeActionProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    swipeableRef.current?.close();
    void selectionAsync();
    onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={TRIGGER_DISTANCE}
      onSwipeableWillOpen={handleSwipe}
      renderRightActions={() => (
        <View aria-hidden className="w-24 items-center justify-center gap-1">
          <Icon icon={icon} color="primary" size={24} />
          <Text variant="caption" color="primary">
            {label}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
