import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { ServerRemedyButton } from "~/components/servers/ServerRemedyButton";
import { Button } from "~/components/ui/Button";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import type { AppError } from "~/lib/errors/app-error";
import { isBlockingError } from "~/lib/servers/server-state";

type RefreshButtonProps = Omit<ComponentProps<typeof ServerRemedyButton>, "onConnected"> & {
  error: AppError;
  onRefresh(isInteractive: boolean): Promise<void>;
};

/** The remedy for a read that failed with `error`: sign in, enter the sudo password, or try again. */
export function RefreshButton({ server, error, onRefresh, ...buttonProps }: RefreshButtonProps) {
  const { t } = useTranslation();
  const refresh = useAsyncAction(() => onRefresh(true));

  if (isBlockingError(error)) {
    return <ServerRemedyButton {...buttonProps} server={server} onConnected={refresh.run} />;
  }

  const label = t(error.code === "sudoPasswordRequired" ? "common.enterPassword" : "common.retry");
  return <Button {...buttonProps} label={label} isBusy={refresh.isRunning} onPress={refresh.run} />;
}
