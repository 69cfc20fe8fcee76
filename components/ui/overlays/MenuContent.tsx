import { View } from "react-native";
import { ListRow } from "~/components/ui/ListRow";
import type { MenuItem, MenuOptions } from "~/hooks/useOverlays";
import { SheetTitle } from "./SheetTitle";

export function MenuContent({
  title,
  subtitle,
  items,
  onSelect,
}: MenuOptions & { onSelect(item: MenuItem): void }) {
  return (
    <>
      <SheetTitle title={title} subtitle={subtitle} />
      <View className="-mx-4 -mt-1">
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            icon={item.icon}
            isDestructive={item.isDestructive}
            hasChevron={false}
            onPress={() => onSelect(item)}
          />
        ))}
      </View>
    </>
  );
}
