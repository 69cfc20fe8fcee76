import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Icon } from "./Icon";
import { mergeClassNames } from "./merge-class-names";

interface SelectionMarkProps {
  kind: "radio" | "checkbox";
  isSelected: boolean;
}

/** The circle or box of a row that is a radio button or a checkbox. */
export function SelectionMark({ kind, isSelected }: SelectionMarkProps) {
  return (
    <View
      className={mergeClassNames(
        "h-[22px] w-[22px] items-center justify-center border-[1.5px]",
        kind === "radio" ? "rounded-full" : "rounded-md",
        isSelected ? "border-primary bg-primary" : "border-inactive"
      )}
    >
      {isSelected && <Icon icon={Check} color="card" size={15} />}
    </View>
  );
}
