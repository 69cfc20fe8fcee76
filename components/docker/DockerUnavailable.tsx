import PackageX from "lucide-react-native/icons/package-x";
import PowerOff from "lucide-react-native/icons/power-off";
import ShieldOff from "lucide-react-native/icons/shield-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { CodeBlock } from "~/components/ui/CodeBlock";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorDetails } from "~/components/ui/ErrorDetails";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useServices } from "~/hooks/useServices";
import { buildRemedyCommand } from "~/lib/docker/docker-commands";
import type { UnavailableCode } from "~/lib/docker/docker-errors";
import type { Server } from "~/lib/servers/server";
import { SudoToggleButton } from "./SudoToggleButton";

const APPEARANCES = {
  dockerMissing: { icon: PackageX, color: "muted-foreground" },
  dockerPermissionDenied: { icon: ShieldOff, color: "warning" },
  dockerDaemonStopped: { icon: PowerOff, color: "warning" },
} as const;

interface DockerUnavailableProps {
  server: Server;
  code: UnavailableCode;
  details: string;
}

export function DockerUnavailable({ server, code, details }: DockerUnavailableProps) {
  const { t } = useTranslation();
  const { dockerHosts } = useServices();
  const retry = useAsyncAction(() => dockerHosts.retryWithNewLogin(server.id));
  const offersSudo = code === "dockerPermissionDenied";

  return (
    <EmptyState
      {...APPEARANCES[code]}
      title={t(`errors.${code}.title`)}
      message={t(`errors.${code}.message`)}
    >
      <View className="mb-2 w-[320px] max-w-full">
        <CodeBlock text={buildRemedyCommand(code, server.username)} />
      </View>
      {offersSudo && <SudoToggleButton server={server} variant="primary" enablesSudo />}
      <Button
        variant={offersSudo ? "outline" : "primary"}
        label={t("common.retry")}
        isBusy={retry.isRunning}
        onPress={retry.run}
      />
      {server.usesSudoForDocker && <SudoToggleButton server={server} variant="link" />}
      <ErrorDetails details={details} toggleClassName="self-center" />
    </EmptyState>
  );
}
