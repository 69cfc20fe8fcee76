import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { type ColorName, COLORS } from "~/lib/theme";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = "muted-foreground", size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={COLORS[color]} size={size} />
    </View>
  );
}
