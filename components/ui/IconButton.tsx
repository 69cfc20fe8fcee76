import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import type { ColorName } from "~/lib/theme";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";
import { mergeClassNames } from "./merge-class-names";

const VARIANTS = {
  primary: { className: "bg-primary", color: "card" },
  muted: { className: "bg-muted", color: "foreground" },
  plain: { className: "", color: "muted-foreground" },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  iconSize?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
}

/** A 40-point circle inside a 44-point touch target. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = "muted",
  color = VARIANTS[variant].color,
  iconSize,
  isBusy = false,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={mergeClassNames("h-11 w-11 p-0.5", isDisabled && "opacity-40")}
    >
      <View
        className={mergeClassNames(
          "flex-1 items-center justify-center rounded-full",
          VARIANTS[variant].className
        )}
      >
        {isBusy ? <Spinner color={color} /> : <Icon icon={icon} color={color} size={iconSize} />}
      </View>
    </Touchable>
  );
}
