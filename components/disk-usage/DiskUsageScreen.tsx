import CircleStop from "lucide-react-native/icons/circle-stop";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { ServerErrorState } from "~/components/servers/ServerErrorState";
import { Badge } from "~/components/ui/Badge";
import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorState } from "~/components/ui/ErrorState";
import { IconButton } from "~/components/ui/IconButton";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { useDiskUsage } from "~/hooks/useDiskUsage";
import { isSudoError } from "~/lib/commands/sudo-errors";
import { getBaseName } from "~/lib/files/remote-path";
import type { Server } from "~/lib/servers/server";
import { DiskUsageList } from "./DiskUsageList";
import { DiskUsageProgress } from "./DiskUsageProgress";

interface DiskUsageScreenProps {
  server: Server;
  directoryPath: string;
  startsWithSudo: boolean;
}

export function DiskUsageScreen({ server, directoryPath, startsWithSudo }: DiskUsageScreenProps) {
  const { t } = useTranslation();
  const { usage, error, usesSudo, cancelMeasurement, restartMeasurement } = useDiskUsage(
    server.id,
    directoryPath,
    startsWithSudo
  );
  const repeatMeasurement = () => restartMeasurement(usesSudo);
  const toggleSudo = () => restartMeasurement(!usesSudo);

  function renderContent() {
    if (usage) {
      return (
        <DiskUsageList
          serverId={server.id}
          directoryPath={directoryPath}
          usage={usage}
          usesSudo={usesSudo}
          onUseSudo={toggleSudo}
        />
      );
    }
    if (!error) return <DiskUsageProgress onCancel={cancelMeasurement} />;

    const sudoLabel = t(usesSudo ? "diskUsage.omitSudo" : "diskUsage.useSudo");
    if (error.code === "cancelled") {
      return (
        <EmptyState
          icon={CircleStop}
          color="muted-foreground"
          title={t("diskUsage.cancelled.title")}
          message={t("diskUsage.cancelled.message")}
        >
          <Button label={t("diskUsage.repeat")} onPress={repeatMeasurement} />
          {usesSudo && <Button variant="link" label={sudoLabel} onPress={toggleSudo} />}
        </EmptyState>
      );
    }
    if (error.code === "permissionDenied" || isSudoError(error)) {
      return (
        <ErrorState error={error} onRetry={repeatMeasurement}>
          <Button label={sudoLabel} onPress={toggleSudo} />
        </ErrorState>
      );
    }
    return <ServerErrorState server={server} error={error} onRetry={repeatMeasurement} />;
  }

  return (
    <>
      <NavigationBar
        title={t("diskUsage.title")}
        subtitle={`${getBaseName(directoryPath) || "/"} · ${server.name}`}
      >
        {usesSudo && <Badge color="warning" label="sudo" />}
        <IconButton
          variant="plain"
          icon={RotateCw}
          iconSize={18}
          label={t("diskUsage.refresh")}
          isDisabled={!usage}
          onPress={repeatMeasurement}
        />
      </NavigationBar>
      {renderContent()}
    </>
  );
}
