import { View } from "react-native";
import { ChoiceRow } from "~/components/ui/ChoiceRow";
import type { SelectionOptions } from "~/hooks/useOverlays";
import { SheetTitle } from "./SheetTitle";

export function SelectionContent<Value>({
  title,
  options,
  selectedValue,
  onSelect,
}: SelectionOptions<Value>) {
  return (
    <>
      <SheetTitle title={title} />
      <View role="radiogroup" aria-label={title} className="-mx-4 -mt-2">
        {options.map(({ value, label, description }) => (
          <ChoiceRow
            key={String(value)}
            role="radio"
            title={label}
            subtitle={description}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </>
  );
}
