import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";

/** A card that draws a divider between its children. */
export function ListCard({ children, className }: { children: ReactNode; className?: string }) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card className={className}>
      {rows.map((row, index) => (
        <View key={row.key} className={index > 0 ? "border-t border-border" : ""}>
          {row}
        </View>
      ))}
    </Card>
  );
}
