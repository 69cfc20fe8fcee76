import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoNetworkState } from "~/components/polling/NoNetworkState";
import { RefreshButton } from "~/components/polling/RefreshButton";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorState } from "~/components/ui/ErrorState";
import { useAppStatus } from "~/hooks/useAppStatus";
import { useDockerState } from "~/hooks/useDockerHost";
import { useServices } from "~/hooks/useServices";
import { isSudoError } from "~/lib/commands/sudo-errors";
import { getUnavailableCode } from "~/lib/docker/docker-errors";
import type { Server } from "~/lib/servers/server";
import { DockerUnavailable } from "./DockerUnavailable";
import { SudoToggleButton } from "./SudoToggleButton";

/** Says why the containers cannot be shown. It renders `children` when nothing has failed. */
export function DockerFallback({ server, children }: { server: Server; children: ReactNode }) {
  const { t } = useTranslation();
  const { hasNetwork } = useAppStatus();
  const error = useDockerState(server.id, (state) => state.error);
  const { refreshList } = useServices().dockerHosts.getHost(server.id);

  if (!hasNetwork) return <NoNetworkState />;
  if (!error) return children;

  const unavailableCode = getUnavailableCode(error);
  if (unavailableCode) {
    return <DockerUnavailable server={server} code={unavailableCode} details={error.message} />;
  }

  const remedies = (
    <>
      <RefreshButton server={server} error={error} onRefresh={refreshList} />
      {isSudoError(error) && <SudoToggleButton server={server} variant="link" />}
    </>
  );
  if (error.code !== "sudoPasswordRequired") {
    return <ErrorState error={error}>{remedies}</ErrorState>;
  }

  return (
    <EmptyState
      icon={LockKeyhole}
      title={t("errors.sudoPasswordRequired.title")}
      message={t("errors.sudoPasswordRequired.message")}
    >
      {remedies}
    </EmptyState>
  );
}
