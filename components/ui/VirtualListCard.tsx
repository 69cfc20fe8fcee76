import type { ReactElement, ReactNode } from "react";
import type { RefreshControlProps } from "react-native";
import { CardSlice } from "./CardSlice";
import { ContentColumn } from "./ContentColumn";
import { VirtualList } from "./VirtualList";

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
  return (
    <ContentColumn className="flex-1">
      <VirtualList
        data={items}
        ListHeaderComponent={header}
        refreshControl={refreshControl}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </CardSlice>
        )}
      />
    </ContentColumn>
  );
}
