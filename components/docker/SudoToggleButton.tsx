import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import type { Server } from "~/lib/servers/server";

interface SudoToggleButtonProps {
  server: Server;
  variant: "primary" | "link";
  /** The setting that a press applies. Default: the opposite of the current one. */
  enablesSudo?: boolean;
}

export function SudoToggleButton({
  server,
  variant,
  enablesSudo = !server.usesSudoForDocker,
}: SudoToggleButtonProps) {
  const { t } = useTranslation();
  const { dockerHosts } = useServices();
  const { runAction } = useOverlays();
  const change = useAsyncAction(() =>
    runAction(() => dockerHosts.setUsesSudo(server.id, enablesSudo))
  );

  return (
    <Button
      variant={variant}
      size={variant === "link" ? "small" : "regular"}
      label={t(enablesSudo ? "docker.sudo.enable" : "docker.sudo.disable")}
      isBusy={change.isRunning}
      onPress={change.run}
    />
  );
}
