import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns a view's width (0 before the first layout) and the handler for its `onLayout`. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  const handleLayout = useCallback(
    (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width),
    []
  );
  return { width, handleLayout };
}
