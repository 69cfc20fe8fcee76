import { useTranslation } from "react-i18next";
import { Text } from "~/components/ui/Text";
import { useFormatters } from "~/hooks/useFormatters";
import { useServerMetrics } from "~/hooks/useServerMetrics";
import { useServerState } from "~/hooks/useServerState";
import { shortenOsName } from "~/lib/metrics/parse-system";
import { formatLogin, type Server } from "~/lib/servers/server";

/** "Ubuntu 24.04 LTS · up 41 days", or the login until the first poll. */
export function ServerSubtitle({ server }: { server: Server }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { state } = useServerState(server);
  const { systemInfo, latestSample } = useServerMetrics(server.id);
  const uptimeSec = state === "online" ? latestSample?.uptimeSec : null;

  const parts = [systemInfo?.osName ? shortenOsName(systemInfo.osName) : formatLogin(server)];
  if (uptimeSec) parts.push(t("overview.up", { duration: formatDuration(uptimeSec) }));

  return (
    <Text variant="secondary" numberOfLines={1}>
      {parts.join(" · ")}
    </Text>
  );
}
