import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Download from "lucide-react-native/icons/download";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Share from "lucide-react-native/icons/share";
import Upload from "lucide-react-native/icons/upload";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/ui/Icon";
import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { getTransferName, isActiveTransfer, type Transfer } from "~/lib/files/transfer";
import { TransferProgress } from "./TransferProgress";
import { TransferStatus } from "./TransferStatus";

interface TransferRowProps {
  transfer: Transfer;
  /** The number of further transfers that the row stands for. */
  otherCount?: number;
  /** Without it, the row also says what to do about a failure. */
  onPress?(): void;
  onDismiss(): void;
}

function getStateIcon({ state, direction }: Transfer) {
  if (state === "done") return { icon: CircleCheck, color: "success" } as const;
  if (state === "failed") return { icon: CircleAlert, color: "destructive" } as const;
  return {
    icon: direction === "up" ? Upload : Download,
    color: state === "running" ? "primary" : "muted-foreground",
  } as const;
}

export function TransferRow({ transfer, otherCount = 0, onPress, onDismiss }: TransferRowProps) {
  const { t } = useTranslation();
  const { runAction } = useOverlays();
  const { adapters, transferQueue } = useServices();
  const { cancelTransfer, retryTransfer } = transferQueue.getState();
  const { id, state, direction, localUri } = transfer;
  const name = getTransferName(transfer);
  const isActive = isActiveTransfer(transfer);
  const Summary = onPress ? Touchable : View;

  return (
    <View>
      <View className="flex-row items-center pr-1">
        <Summary className="flex-1 flex-row items-center gap-3 py-3 pl-4" onPress={onPress}>
          <Icon {...getStateIcon(transfer)} />
          <View className="flex-1">
            <View className="flex-row items-center gap-2">
              <Text
                variant="bodyStrong"
                numberOfLines={1}
                ellipsizeMode="middle"
                className="shrink"
              >
                {name}
              </Text>
              {otherCount > 0 && <Text variant="control" color="primary">{`+${otherCount}`}</Text>}
            </View>
            <TransferStatus transfer={transfer} showsRemedy={!onPress} />
          </View>
        </Summary>
        {(state === "failed" || state === "cancelled") && (
          <IconButton
            variant="plain"
            color="primary"
            icon={RotateCw}
            label={t("transfers.retry", { name })}
            onPress={() => retryTransfer(id)}
          />
        )}
        {state === "done" && direction === "down" && (
          <IconButton
            variant="plain"
            color="primary"
            icon={Share}
            label={t("transfers.share", { name })}
            onPress={() => runAction(() => adapters.localFiles.shareDownload(localUri))}
          />
        )}
        <IconButton
          variant="plain"
          icon={X}
          label={t(isActive ? "transfers.cancel" : "transfers.dismiss", { name })}
          onPress={isActive ? () => cancelTransfer(id) : onDismiss}
        />
      </View>
      {state === "running" && <TransferProgress transfer={transfer} />}
    </View>
  );
}
