import { useTranslation } from "react-i18next";
import { Text } from "~/components/ui/Text";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useFormatters } from "~/hooks/useFormatters";
import type { ServerResult } from "~/lib/snippets/snippet-run";

const TICK_INTERVAL_MS = 100;
/** From this duration on, the text is in minutes or hours. */
const MAX_PRECISE_DURATION_SEC = 600;

function DurationText({ durationMs }: { durationMs: number }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const durationSec = Math.max(TICK_INTERVAL_MS, durationMs) / 1000;

  return (
    <Text variant="monoCaption">
      {durationSec < MAX_PRECISE_DURATION_SEC
        ? t("snippets.seconds", { value: formatNumber(durationSec, 1) })
        : formatDuration(durationSec)}
    </Text>
  );
}

function ElapsedTime({ startedAt }: { startedAt: string }) {
  return <DurationText durationMs={useCurrentTime(TICK_INTERVAL_MS) - Date.parse(startedAt)} />;
}

export function ResultDuration({ result }: { result: ServerResult }) {
  const { status, startedAt, durationMs } = result;
  if (status === "running" && startedAt) return <ElapsedTime startedAt={startedAt} />;
  return durationMs === null ? null : <DurationText durationMs={durationMs} />;
}
