import { View } from "react-native";
import { type ColorName, COLORS } from "~/lib/theme";
import { mergeClassNames } from "./merge-class-names";

interface ProgressBarProps {
  /** From 0 to 100. The caller shows the value as text too. */
  percent: number;
  color?: ColorName;
  className?: string;
}

export function ProgressBar({ percent, color = "primary", className }: ProgressBarProps) {
  return (
    <View
      aria-hidden
      className={mergeClassNames("h-[5px] overflow-hidden rounded-full bg-muted", className)}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: COLORS[color] }}
      />
    </View>
  );
}
