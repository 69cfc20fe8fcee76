import { useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const SCREEN_MARGIN = 16;

/** Returns the `contentContainerStyle` of a list that ends at the bottom of the screen. */
export function useContentPadding() {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN + bottom }),
    [bottom]
  );
}
