import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { RefreshListButton } from "./RefreshListButton";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { Notice } from "~/components/ui/Notice";
import { Text } from "~/components/ui/Text";
import { useAppStatus } from "~/hooks/useAppStatus";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useDockerState } from "~/hooks/useDockerHost";
import { useFormatters } from "~/hooks/useFormatters";
import type { Server } from "~/lib/servers/server";

/** Says why the containers below it are not current. */
export function StaleListNotice({ server }: { server: Server }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { hasNetwork } = useAppStatus();
  const currentTime = useCurrentTime(1000);
  const error = useDockerState(server.id, (state) => state.error);
  const updatedAt = useDockerState(server.id, (state) => state.updatedAt) ?? currentTime;
  const ageText = t("docker.lastUpdated", { age: formatAge(currentTime - updatedAt) });

  if (!hasNetwork || !error) {
    return (
      <Notice
        tone="warning"
        icon={WifiOff}
        title={t("dashboard.noNetwork.title")}
        message={ageText}
      />
    );
  }

  return (
    <ErrorNotice error={error}>
      <Text variant="secondary" className="mb-3 mt-1">
        {ageText}
      </Text>
      <RefreshListButton
        server={server}
        error={error}
        variant="outline"
        size="small"
        className="self-start"
      />
    </ErrorNotice>
  );
}
