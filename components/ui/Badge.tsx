import { View } from "react-native";
import { type ColorName, getTintColor } from "~/lib/theme";
import { Text } from "./Text";

export function Badge({ label, color = "primary" }: { label: string; color?: ColorName }) {
  return (
    <View
      className="shrink rounded-full px-2.5 py-1"
      style={{ backgroundColor: getTintColor(color, 0.13) }}
    >
      <Text variant="caption" color={color} numberOfLines={1} className="font-sans-semibold">
        {label}
      </Text>
    </View>
  );
}
