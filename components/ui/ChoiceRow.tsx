import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { mergeClassNames } from "./merge-class-names";

interface ChoiceRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "isSubtitleMonospace" | "icon" | "leading" | "onPress"
> {
  role: "radio" | "checkbox";
  isSelected: boolean;
}

/** A list row that is a radio button or a checkbox. */
export function ChoiceRow({ isSelected, ...rowProps }: ChoiceRowProps) {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        <View
          className={mergeClassNames(
            "h-[22px] w-[22px] items-center justify-center border-[1.5px]",
            rowProps.role === "radio" ? "rounded-full" : "rounded-md",
            isSelected ? "border-primary bg-primary" : "border-inactive"
          )}
        >
          {isSelected && <Icon icon={Check} color="card" size={15} />}
        </View>
      }
    />
  );
}
