import { useTranslation } from "react-i18next";
import type { Server } from "~/lib/servers/server";
import { useCurrentTime } from "./useCurrentTime";
import { useFormatters } from "./useFormatters";
import { useServerMetrics } from "./useServerMetrics";

/** Returns "Last seen 12 min ago", or null for a server that was never reached. */
export function useLastSeenText(server: Server): string | null {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { latestSample } = useServerMetrics(server.id);
  const currentTime = useCurrentTime();

  const lastLoginTime = server.lastSeenAt ? Date.parse(server.lastSeenAt) : 0;
  const lastSeenTime = Math.max(lastLoginTime, latestSample?.at ?? 0);
  return lastSeenTime === 0
    ? null
    : t("servers.lastSeen", { age: formatAge(currentTime - lastSeenTime) });
}
