import { useWindowDimensions } from "react-native";
import { WIDE_LAYOUT_MIN_WIDTH } from "~/lib/theme";

/** Returns true when the window has room for the side rail and two panes. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
