import type { LucideIcon } from "lucide-react-native";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { mergeClassNames } from "./merge-class-names";

const VARIANTS = {
  primary: { className: "bg-primary", color: "card" },
  destructive: { className: "bg-destructive", color: "card" },
  outline: { className: "border border-input", color: "foreground" },
  outlineDestructive: { className: "border border-input", color: "destructive" },
  tinted: { className: "bg-primary/15", color: "primary" },
  ghost: { className: "", color: "foreground" },
  link: { className: "", color: "primary" },
  linkDestructive: { className: "", color: "destructive" },
} as const;

const SIZES = {
  regular: { className: "min-h-12 px-5", textVariant: "bodyStrong" },
  compact: { className: "min-h-11 px-3", textVariant: "bodyStrong" },
  small: { className: "min-h-11 px-3.5", textVariant: "control" },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  size = "regular",
  isBusy = false,
  isDisabled = false,
  className,
}: ButtonProps) {
  const { color, className: variantClassName } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={mergeClassNames(
        "flex-row items-center justify-center gap-2 rounded-xl py-2",
        SIZES[size].className,
        variantClassName,
        isDisabled && "opacity-40",
        className
      )}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant={SIZES[size].textVariant} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
