import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { type RefreshControlProps, View } from "react-native";
import { useContentPadding } from "~/hooks/useContentPadding";
import { ContentColumn } from "./ContentColumn";
import { mergeClassNames } from "./merge-class-names";

interface VirtualListCardProps<Item> {
  items: Item[];
  /** Scrolls with the rows. */
  header?: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
  renderRow(item: Item): ReactNode;
}

/** A `ListCard` for many rows. It fills its parent, and renders only the visible rows. */
export function VirtualListCard<Item>({
  items,
  header,
  refreshControl,
  renderRow,
}: VirtualListCardProps<Item>) {
  const padding = useContentPadding();

  return (
    <ContentColumn className="flex-1">
      <FlashList
        data={items}
        contentContainerStyle={padding}
        ListHeaderComponent={header}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        renderItem={({ item, index }) => (
          <View
            className={mergeClassNames(
              "overflow-hidden border-x border-t border-border bg-card",
              index === 0 && "rounded-t-2xl",
              index === items.length - 1 && "rounded-b-2xl border-b"
            )}
          >
            {renderRow(item)}
          </View>
        )}
      />
    </ContentColumn>
  );
}
