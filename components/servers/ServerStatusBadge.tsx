import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "~/components/ui/Badge";
import { useServerState } from "~/hooks/useServerState";
import type { Server } from "~/lib/servers/server";
import { SERVER_STATE_COLORS } from "./server-state-colors";

/** The status of a server that is being polled, for which "not checked" means "connecting". */
export function ServerStatusBadge({ server }: { server: Server }) {
  const { t } = useTranslation();
  const { state } = useServerState(server);
  const label = state === "unchecked" ? t("serverState.connecting") : t(`serverState.${state}`);

  return (
    <View className="max-w-[45%]">
      <Badge color={SERVER_STATE_COLORS[state]} label={label} />
    </View>
  );
}
