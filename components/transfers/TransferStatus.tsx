import { useTranslation } from "react-i18next";
import { Text } from "~/components/ui/Text";
import { useErrorText } from "~/hooks/useErrorText";
import { useFormatters } from "~/hooks/useFormatters";
import { calculateProgressPct, type Transfer } from "~/lib/files/transfer";

/** "92 of 148 MB · 14 MB/s", or the state of a transfer that is not running. */
export function TransferStatus({
  transfer,
  showsRemedy,
}: {
  transfer: Transfer;
  showsRemedy: boolean;
}) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { formatByteRatio, formatBytes, formatPercent, formatRate } = useFormatters();
  const { state, direction, bytesDone, bytesTotal, bytesPerSecond, error } = transfer;

  if (state === "failed") {
    const { title, message } = getErrorText(error);
    return (
      <>
        <Text variant="caption" color="destructive">
          {title}
        </Text>
        {showsRemedy && <Text variant="caption">{message}</Text>}
      </>
    );
  }

  if (state === "queued" || state === "cancelled") {
    return <Text variant="caption">{t(`transfers.${state}`)}</Text>;
  }

  const parts =
    state === "done"
      ? [
          t(`transfers.done.${direction}`),
          formatBytes(bytesTotal),
          formatPercent(calculateProgressPct(transfer)),
        ]
      : [
          bytesTotal > 0 ? formatByteRatio(bytesDone, bytesTotal) : formatBytes(bytesDone),
          bytesPerSecond && formatRate(bytesPerSecond),
        ];
  return (
    <Text variant="monoCaption" numberOfLines={state === "running" ? 1 : 2} adjustsFontSizeToFit>
      {parts.filter(Boolean).join(" · ")}
    </Text>
  );
}
