import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "./merge-class-names";

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  className?: string;
  children: ReactNode;
}

/** One row's part of a card, for a virtualized list, whose rows have no common parent to draw it. */
export function CardSlice({ isFirst, isLast, className, children }: CardSliceProps) {
  return (
    <View
      className={mergeClassNames(
        "overflow-hidden border-x border-t border-border bg-card",
        isFirst && "rounded-t-2xl",
        isLast && "rounded-b-2xl border-b",
        className
      )}
    >
      {children}
    </View>
  );
}
