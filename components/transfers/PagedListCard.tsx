import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { ListCard } from "~/components/ui/ListCard";

const PAGE_SIZE = 20;

/** A list for a sheet, which scrolls as a whole and therefore cannot virtualize its rows. */
export function PagedListCard<Item>({
  items,
  renderRow,
}: {
  items: Item[];
  renderRow(item: Item): ReactElement;
}) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;

  return (
    <ListCard className="bg-background">
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button
          variant="link"
          label={t("transfers.showMore")}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
