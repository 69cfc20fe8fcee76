import { RefreshControl, type RefreshControlProps } from "react-native";
import { COLORS } from "~/lib/theme";

/** The `refreshControl` of a list. On Android, the list passes its own content as `children`. */
export function RefreshIndicator(props: RefreshControlProps) {
  return (
    <RefreshControl
      tintColor={COLORS["muted-foreground"]}
      colors={[COLORS.primary]}
      progressBackgroundColor={COLORS.muted}
      {...props}
    />
  );
}
