import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useContentPadding } from "~/hooks/useContentPadding";

/** By default, a new sort order, filter or header scrolls the list to its previous first item. */
const FIXED_SCROLL_OFFSET = { disabled: true };

/** A list that fills its parent within the screen margin, and renders only the visible items. */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      contentContainerStyle={useContentPadding()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      {...props}
    />
  );
}
