import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  /** Content at the end of the title line. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps) {
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row items-center justify-between gap-3 px-1">
        <Text variant="label" role="heading" numberOfLines={1} className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
