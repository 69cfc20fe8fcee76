import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { ServerRemedyButton } from "~/components/servers/ServerRemedyButton";
import { Button } from "~/components/ui/Button";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useServices } from "~/hooks/useServices";
import type { AppError } from "~/lib/errors/app-error";
import { isBlockingError } from "~/lib/servers/server-state";

type RefreshListButtonProps = Omit<ComponentProps<typeof ServerRemedyButton>, "onConnected"> & {
  error: AppError;
};

/** The remedy for a list that failed with `error`: sign in, enter the sudo password, or try again. */
export function RefreshListButton({ server, error, ...buttonProps }: RefreshListButtonProps) {
  const { t } = useTranslation();
  const { dockerHosts } = useServices();
  const refresh = useAsyncAction(() => dockerHosts.getHost(server.id).refreshList(true));

  if (isBlockingError(error))
    return <ServerRemedyButton {...buttonProps} server={server} onConnected={refresh.run} />;

  const label = t(
    error.code === "sudoPasswordRequired" ? "docker.sudo.enterPassword" : "common.retry"
  );
  return <Button {...buttonProps} label={label} isBusy={refresh.isRunning} onPress={refresh.run} />;
}
