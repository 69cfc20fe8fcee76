import type { ReactNode } from "react";
import { ScrollView } from "react-native";

/** One line of chips that scrolls sideways. It fills the free width of a row. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
