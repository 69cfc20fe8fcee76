import { View, type ViewProps } from "react-native";
import { mergeClassNames } from "./merge-class-names";

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={mergeClassNames(
        "overflow-hidden rounded-2xl border border-border bg-card",
        className
      )}
      {...props}
    />
  );
}
