import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { LogNavigation } from "~/hooks/useLogNavigation";
import type { LogLine } from "~/lib/logs/log-buffer";
import { LogLineText } from "./LogLineText";

/** Distance from the end, in points, within which the list counts as scrolled to it. */
const END_TOLERANCE = 24;
const VERTICAL_PADDING = 10;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

function isScrolledToEnd({ nativeEvent }: ScrollEvent): boolean {
  const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
  return contentSize.height - layoutMeasurement.height - contentOffset.y <= END_TOLERANCE;
}

/** Once the buffer is full, index keys let the mounted rows change their text without scrolling. */
function getIndexKey(_line: LogLine, index: number): string {
  return String(index);
}

/** The lines. It stays at the end until the user scrolls up or selects a match. */
export function LogList({ navigation }: { navigation: LogNavigation }) {
  const { lines, query, selectedIndex, isPaused, pauseScrolling, resumeScrolling } = navigation;
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<LogLine>>(null);
  const previousScrollRef = useRef({ offset: 0, contentHeight: 0 });

  const followEnd = useCallback(() => {
    if (!isPaused) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [isPaused]);

  useEffect(followEnd, [followEnd]);

  useEffect(() => {
    if (selectedIndex === null) return;
    void listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.3,
      animated: false,
    });
  }, [selectedIndex]);

  function resumeAtEnd(event: ScrollEvent): void {
    if (isPaused && selectedIndex === null && isScrolledToEnd(event)) resumeScrolling();
  }

  /** Detects scrolling without a drag: momentum, a mouse wheel or a screen reader. */
  function handleScroll(event: ScrollEvent): void {
    const { contentOffset, contentSize } = event.nativeEvent;
    const { offset, contentHeight } = previousScrollRef.current;
    previousScrollRef.current = { offset: contentOffset.y, contentHeight: contentSize.height };
    // A change of the content's height moves the offset too.
    if (contentSize.height !== contentHeight) return;

    if (contentOffset.y > offset) resumeAtEnd(event);
    else if (contentOffset.y < offset && !isScrolledToEnd(event)) pauseScrolling();
  }

  return (
    <FlashList
      ref={listRef}
      testID="log-list"
      data={lines}
      keyExtractor={getIndexKey}
      renderItem={({ item, index }) => (
        <LogLineText line={item} query={query} isSelected={index === selectedIndex} />
      )}
      contentContainerStyle={{
        paddingTop: VERTICAL_PADDING,
        paddingBottom: VERTICAL_PADDING + bottom,
      }}
      indicatorStyle="white"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={followEnd}
      onLayout={followEnd}
      onScroll={handleScroll}
      onScrollBeginDrag={pauseScrolling}
      onScrollEndDrag={resumeAtEnd}
    />
  );
}
