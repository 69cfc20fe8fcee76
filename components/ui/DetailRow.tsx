import { View } from "react-native";
import { Text } from "./Text";
import type { ColorName } from "~/lib/theme";

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A label and its selectable monospace value. */
export function DetailRow({ label, value, valueColor }: DetailRowProps) {
  return (
    <View className="min-h-[46px] flex-row items-center justify-between gap-4 px-4 py-2.5">
      <Text color="muted-foreground" className="max-w-[55%] text-[14px] leading-[20px]">
        {label}
      </Text>
      <Text variant="mono" color={valueColor} selectable className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
