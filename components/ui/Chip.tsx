import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { mergeClassNames } from "./merge-class-names";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: LucideIcon;
  /** "radio" for one choice among the chips, "checkbox" for an independent toggle. */
  role?: "radio" | "checkbox" | "button";
}

export function Chip({ label, isSelected, onPress, icon, role = "radio" }: ChipProps) {
  const color = isSelected ? "primary" : "muted-foreground";

  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-[220px] justify-center"
    >
      <View
        className={mergeClassNames(
          "min-h-[34px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5",
          isSelected ? "border-primary/40 bg-primary/15" : "border-input/70"
        )}
      >
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="control" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
