import { View } from "react-native";
import { Text } from "./Text";

interface DetailRowProps {
  label: string;
  value: string;
  /** For a label that is data, such as a path. It can then be selected too. */
  isLabelMonospace?: boolean;
}

/** A label and its selectable monospace value, which wraps below the label when it is too long. */
export function DetailRow({ label, value, isLabelMonospace = false }: DetailRowProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5 px-4 py-[13px]">
      {isLabelMonospace ? (
        <Text variant="mono" color="muted-foreground" selectable className="max-w-full">
          {label}
        </Text>
      ) : (
        <Text color="muted-foreground" className="max-w-full text-[14px] leading-[20px]">
          {label}
        </Text>
      )}
      <Text variant="mono" selectable className="max-w-full">
        {value}
      </Text>
    </View>
  );
}
