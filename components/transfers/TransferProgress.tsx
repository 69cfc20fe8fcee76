import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "~/components/ui/ProgressBar";
import { Text } from "~/components/ui/Text";
import { useFormatters } from "~/hooks/useFormatters";
import { calculateProgressPct, calculateRemainingSec, type Transfer } from "~/lib/files/transfer";
import { MISSING_VALUE } from "~/lib/i18n/create-formatters";

export function TransferProgress({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const remainingSec = calculateRemainingSec(transfer);

  return (
    <View className="-mt-1.5 flex-row items-center gap-2 px-4 pb-2.5">
      <ProgressBar percent={calculateProgressPct(transfer)} className="flex-1 bg-input" />
      <Text variant="monoCaption" className="min-w-20 text-right">
        {remainingSec === null
          ? MISSING_VALUE
          : t("transfers.timeLeft", { duration: formatDuration(remainingSec) })}
      </Text>
    </View>
  );
}
