import { View } from "react-native";
import { Text } from "~/components/ui/Text";

/** The compact title of a sheet that holds a list or a form. A prompt uses `Headline`. */
export function SheetTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <View className="gap-0.5">
      <Text variant="heading" role="heading" numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" numberOfLines={3}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
