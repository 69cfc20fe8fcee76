import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

export interface TitleBarProps {
  title: string;
  /** A string is shown in the secondary style. */
  subtitle?: ReactNode;
  /** The actions at the end of the bar. */
  children?: ReactNode;
}

/** The large title of a tab or of a tablet's detail pane. */
export function TitleBar({ title, subtitle, children }: TitleBarProps) {
  const subtitleContent =
    typeof subtitle === "string" ? (
      <Text variant="secondary" numberOfLines={1}>
        {subtitle}
      </Text>
    ) : (
      subtitle
    );

  return (
    <View>
      <View className="min-h-[68px] flex-row items-center gap-1 pb-2 pl-4 pr-3.5 pt-3">
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          className="flex-1 pr-1"
        >
          {title}
        </Text>
        {children}
      </View>
      {subtitle ? <View className="-mt-3 px-4 pb-2">{subtitleContent}</View> : null}
    </View>
  );
}
