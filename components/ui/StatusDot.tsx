import { View } from "react-native";
import { type ColorName, COLORS, getTintColor } from "~/lib/theme";

/** `label` names the status for screen readers where no text beside the dot does. */
export function StatusDot({ color, label }: { color: ColorName; label?: string }) {
  return (
    <View
      role={label ? "img" : undefined}
      aria-label={label}
      className="rounded-full p-[3px]"
      style={{ backgroundColor: getTintColor(color, 0.16) }}
    >
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: COLORS[color] }} />
    </View>
  );
}
