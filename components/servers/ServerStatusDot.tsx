import { useTranslation } from "react-i18next";
import { StatusDot } from "~/components/ui/StatusDot";
import { useServerState } from "~/hooks/useServerState";
import type { Server } from "~/lib/servers/server";
import { SERVER_STATE_COLORS } from "./server-state-colors";

export function ServerStatusDot({ server }: { server: Server }) {
  const { t } = useTranslation();
  const { state } = useServerState(server);

  return <StatusDot color={SERVER_STATE_COLORS[state]} label={t(`serverState.${state}`)} />;
}
