import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { type PressableProps, View } from "react-native";
import type { ColorName } from "~/lib/theme";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-3 px-4 py-2";

export interface ListRowProps extends Pick<
  PressableProps,
  "role" | "aria-checked" | "aria-label" | "disabled"
> {
  title: string;
  subtitle?: string;
  isSubtitleMonospace?: boolean;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Shown at the end of the row, or below a title that leaves no room for it. */
  value?: string;
  /** Content before the title. It must hold no control. */
  leading?: ReactNode;
  /** Content at the end of the row. It must hold no control. */
  trailing?: ReactNode;
  /** Default: true for a row that has `onPress`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  isSubtitleMonospace = false,
  icon,
  iconColor,
  value,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  hasChevron = onPress !== undefined,
  ...pressableProps
}: ListRowProps) {
  const titleColor = pressableProps.disabled ? "muted-foreground" : "foreground";

  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} color={isDestructive ? "destructive" : iconColor} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text color={isDestructive ? "destructive" : titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant={isSubtitleMonospace ? "monoCaption" : "caption"}
              numberOfLines={isSubtitleMonospace ? 1 : 4}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="muted-foreground" numberOfLines={1} className="max-w-full">
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable className={ROW_CLASS_NAME} onPress={() => onPress()} {...pressableProps}>
      {content}
    </Touchable>
  );
}
