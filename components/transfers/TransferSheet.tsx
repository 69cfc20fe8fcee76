import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "~/components/ui/Button";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useServices } from "~/hooks/useServices";
import { isActiveTransfer, isFinishedDownload } from "~/lib/files/transfer";
import { DownloadList } from "./DownloadList";
import { PagedListCard } from "./PagedListCard";
import { TransferRow } from "./TransferRow";

export function TransferSheet() {
  const { t } = useTranslation();
  const { transfers, cancelTransfer, removeTransfers } = useStore(useServices().transferQueue);
  const activeTransfers = transfers.filter(isActiveTransfer);
  const endedTransfers = transfers.filter(
    (transfer) => !isActiveTransfer(transfer) && !isFinishedDownload(transfer)
  );

  return (
    <>
      <SheetTitle
        title={t("transfers.title")}
        subtitle={activeTransfers.length > 0 ? t("transfers.keepOpen") : undefined}
      />
      <PagedListCard
        items={activeTransfers.concat(endedTransfers)}
        renderRow={(transfer) => (
          <TransferRow
            key={transfer.id}
            transfer={transfer}
            onDismiss={() => removeTransfers(({ id }) => id === transfer.id)}
          />
        )}
      />
      {activeTransfers.length > 1 && (
        <Button
          variant="outlineDestructive"
          label={t("transfers.cancelAll")}
          onPress={() => activeTransfers.forEach(({ id }) => cancelTransfer(id))}
        />
      )}
      <DownloadList />
    </>
  );
}
