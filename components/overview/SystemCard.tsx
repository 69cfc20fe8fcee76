import { useTranslation } from "react-i18next";
import { DetailRow } from "~/components/ui/DetailRow";
import { ListCard } from "~/components/ui/ListCard";
import { Section } from "~/components/ui/Section";
import { useFormatters } from "~/hooks/useFormatters";
import type { MetricSample } from "~/lib/metrics/metric-sample";
import type { SystemInfo } from "~/lib/metrics/parse-system";
import { formatLogin, type Server } from "~/lib/servers/server";

interface SystemCardProps {
  server: Server;
  sample: MetricSample;
  systemInfo: SystemInfo | null;
}

export function SystemCard({ server, sample, systemInfo }: SystemCardProps) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const { uptimeSec, temperatureC } = sample;

  return (
    <Section title={t("overview.system")}>
      <ListCard>
        {systemInfo?.osName && <DetailRow label={t("overview.osName")} value={systemInfo.osName} />}
        {systemInfo?.kernel && <DetailRow label={t("overview.kernel")} value={systemInfo.kernel} />}
        {uptimeSec !== null && (
          <DetailRow label={t("overview.uptime")} value={formatDuration(uptimeSec)} />
        )}
        {temperatureC !== null && (
          <DetailRow label={t("overview.temperature")} value={`${formatNumber(temperatureC)} °C`} />
        )}
        <DetailRow label={t("overview.address")} value={formatLogin(server)} />
      </ListCard>
    </Section>
  );
}
