import { selectionAsync } from "expo-haptics";
import { type GestureResponderEvent, Pressable, type PressableProps } from "react-native";
import { useIsInert } from "~/hooks/useIsInert";
import { mergeClassNames } from "./merge-class-names";

type PressHandler = PressableProps["onPress"];

function addHapticFeedback(handler: PressHandler): PressHandler {
  if (!handler) return undefined;

  return (event: GestureResponderEvent) => {
    void selectionAsync();
    handler(event);
  };
}

/** The base of every control: a button role, a pressed state and haptic feedback. */
export function Touchable({ className, onPress, onLongPress, disabled, ...props }: PressableProps) {
  const isInert = useIsInert();

  return (
    <Pressable
      role="button"
      className={mergeClassNames("active:opacity-60", className)}
      onPress={addHapticFeedback(onPress)}
      onLongPress={addHapticFeedback(onLongPress)}
      disabled={disabled || isInert}
      {...props}
    />
  );
}
