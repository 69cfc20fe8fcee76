import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useAppStatus } from "~/hooks/useAppStatus";
import { useContentPadding } from "~/hooks/useContentPadding";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { isActiveTransfer, selectPrimaryTransfer } from "~/lib/files/transfer";
import { subscribeToTransferEnd } from "~/stores/files/transfer-queue";
import { TransferRow } from "./TransferRow";
import { TransferSheet } from "./TransferSheet";

/** The queue's current transfer. While it is visible, a finished download opens the share sheet. */
export function TransferCard() {
  const { adapters, transferQueue } = useServices();
  const { runAction, showSheet } = useOverlays();
  const { isForeground, isLocked } = useAppStatus();
  const { transfers, removeTransfers } = useStore(transferQueue);
  const padding = useContentPadding();
  const isVisible = useIsFocused() && isForeground && !isLocked;

  useEffect(() => {
    if (!isVisible) return;
    return subscribeToTransferEnd(transferQueue, ({ state, opensShareSheet, localUri }) => {
      // Android refuses a second share sheet while one is open.
      const isQueueIdle = !transferQueue.getState().transfers.some(isActiveTransfer);
      if (state === "done" && opensShareSheet && isQueueIdle) {
        void runAction(() => adapters.localFiles.shareDownload(localUri));
      }
    });
  }, [adapters, isVisible, runAction, transferQueue]);

  const transfer = selectPrimaryTransfer(transfers);
  if (!transfer) return null;

  const relatedTransfers = transfers.filter((other) =>
    isActiveTransfer(transfer) ? isActiveTransfer(other) : other.state === transfer.state
  );
  return (
    <View className="pt-2" style={padding}>
      <View className="rounded-2xl bg-muted">
        <TransferRow
          transfer={transfer}
          otherCount={relatedTransfers.length - 1}
          onPress={() => showSheet(() => <TransferSheet />)}
          onDismiss={() =>
            removeTransfers(
              ({ id, state }) => id === transfer.id || state === "done" || state === "cancelled"
            )
          }
        />
      </View>
    </View>
  );
}
