import { View } from "react-native";
import type { ColorName } from "~/lib/theme";
import { Text } from "./Text";

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A label and its selectable monospace value, which wraps below the label when it is too long. */
export function DetailRow({ label, value, valueColor }: DetailRowProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5 px-4 py-[13px]">
      <Text color="muted-foreground" className="max-w-full text-[14px] leading-[20px]">
        {label}
      </Text>
      <Text variant="mono" color={valueColor} selectable className="max-w-full">
        {value}
      </Text>
    </View>
  );
}
