import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useOverlays } from "~/hooks/useOverlays";
import { useScreenAwake } from "~/hooks/useScreenAwake";
import { useServices } from "~/hooks/useServices";
import { AppError } from "~/lib/errors/app-error";
import {
  getTransferName,
  isActiveTransfer,
  selectPrimaryTransfer,
  type Transfer,
} from "~/lib/files/transfer";
import { subscribeToTransferEnd } from "~/stores/files/transfer-queue";

/** On every screen, keeps the display on during transfers and announces how the queue ended. */
export function TransferWatcher() {
  const { t } = useTranslation();
  const { transferQueue } = useServices();
  const { runAction, showToast } = useOverlays();
  useScreenAwake(useStore(transferQueue, ({ transfers }) => transfers.some(isActiveTransfer)));

  useEffect(() => {
    function announceResult(transfer: Transfer): void {
      if (transfer.error) {
        throw new AppError("transferFailed", transfer.error.message, {
          values: { name: getTransferName(transfer) },
        });
      }
      if (selectPrimaryTransfer(transferQueue.getState().transfers)?.state === "done") {
        showToast(t("transfers.finished"));
      }
    }
    return subscribeToTransferEnd(transferQueue, (transfer) =>
      runAction(() => announceResult(transfer))
    );
  }, [runAction, showToast, t, transferQueue]);

  return null;
}
