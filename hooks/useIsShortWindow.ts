import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 480;

/** Returns true in a window as short as a phone's in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
