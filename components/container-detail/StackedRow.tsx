import { View } from "react-native";
import { Text } from "~/components/ui/Text";

/** A name and its value, which moves to its own line when the two do not fit on one. */
export function StackedRow({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5 px-4 py-[13px]">
      <Text variant="mono" color="muted-foreground" selectable className="max-w-full">
        {label}
      </Text>
      <Text variant="mono" selectable className="max-w-full">
        {value}
      </Text>
    </View>
  );
}
