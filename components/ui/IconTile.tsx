import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { type ColorName, getTintColor } from "~/lib/theme";
import { Icon } from "./Icon";

/** The tinted square at the start of a list row. */
export function IconTile({ icon, color = "primary" }: { icon: LucideIcon; color?: ColorName }) {
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-[10px]"
      style={{ backgroundColor: getTintColor(color, 0.13) }}
    >
      <Icon icon={icon} color={color} size={19} />
    </View>
  );
}
