import { ListRow, type ListRowProps } from "./ListRow";
import { SelectionMark } from "./SelectionMark";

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
      trailing={<SelectionMark kind={rowProps.role} isSelected={isSelected} />}
    />
  );
}
