import { View } from "react-native";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { mergeClassNames } from "./merge-class-names";

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-xl border border-border bg-card px-1">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            className="min-h-11 shrink grow py-1"
          >
            <View
              className={mergeClassNames(
                "grow items-center justify-center rounded-[9px] px-1.5",
                isSelected && "bg-input"
              )}
            >
              <Text
                variant="control"
                color={isSelected ? "foreground" : undefined}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
