import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";
import type { ColorName } from "~/lib/theme";
import { IconHalo } from "./IconHalo";
import { Text } from "./Text";

export interface HeadlineProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  color?: ColorName;
}

/** A centred icon, title and explanation: the top of an empty state or a prompt. */
export function Headline({ title, message, icon, color }: HeadlineProps) {
  // In a short window, the icon would push the actions off the screen.
  const isShortWindow = useIsShortWindow();

  return (
    <View className="gap-4">
      {icon && !isShortWindow && <IconHalo icon={icon} color={color} />}
      <View className="gap-1.5">
        <Text variant="display" role="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="muted-foreground" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
