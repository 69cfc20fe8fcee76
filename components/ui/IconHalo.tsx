import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { type ColorName, getTintColor } from "~/lib/theme";
import { Icon } from "./Icon";

/** The large icon of an empty state or a prompt. */
export function IconHalo({ icon, color = "primary" }: { icon: LucideIcon; color?: ColorName }) {
  return (
    <View
      className="self-center rounded-[28px] p-3.5"
      style={{ backgroundColor: getTintColor(color, 0.06) }}
    >
      <View
        className="rounded-[20px] p-[17px]"
        style={{ backgroundColor: getTintColor(color, 0.13) }}
      >
        <Icon icon={icon} color={color} size={34} />
      </View>
    </View>
  );
}
