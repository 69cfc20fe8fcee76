import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { getTintColor } from "~/lib/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export const TONES = {
  info: { icon: Info, color: "primary" },
  success: { icon: CircleCheck, color: "success" },
  warning: { icon: TriangleAlert, color: "warning" },
  error: { icon: TriangleAlert, color: "destructive" },
} as const;

/** The style of a button below a notice's text. */
export const NOTICE_BUTTON_PROPS = {
  variant: "outline",
  size: "small",
  className: "mt-3 self-start",
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Actions or details below the text. */
  children?: ReactNode;
}

/** A tinted banner inside a screen's content. */
export function Notice({ tone, title, message, icon = TONES[tone].icon, children }: NoticeProps) {
  const { color } = TONES[tone];

  return (
    <View
      className="flex-row gap-3 rounded-2xl border p-4"
      style={{ backgroundColor: getTintColor(color, 0.08), borderColor: getTintColor(color, 0.3) }}
    >
      <Icon icon={icon} color={color} />
      <View className="flex-1">
        <View role="alert" accessible aria-live="polite" className="gap-0.5">
          <Text variant="bodyStrong">{title}</Text>
          {message ? (
            <Text className="text-[14px] leading-[20px] text-foreground/80">{message}</Text>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
}
