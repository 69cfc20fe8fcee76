import { useRouter } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useServerState } from "~/hooks/useServerState";
import { useServices } from "~/hooks/useServices";
import { hasErrorCode } from "~/lib/errors/app-error";
import type { Server } from "~/lib/servers/server";

const REMEDY_KEYS = {
  authFailed: "servers.remedy.edit",
  hostKeyMismatch: "servers.remedy.reviewKey",
  hostKeyUntrusted: "servers.remedy.verify",
  credentialsMissing: "servers.remedy.enterCredentials",
  signInRequired: "servers.remedy.signIn",
} as const;

interface ServerRemedyButtonProps extends Pick<
  ComponentProps<typeof Button>,
  "variant" | "size" | "className"
> {
  server: Server;
  /** Called after the attempt, when the server is connected. */
  onConnected?(): void;
}

function hasOwnRemedy(state: string): state is keyof typeof REMEDY_KEYS {
  return state in REMEDY_KEYS;
}

/** The button that resolves the server's connection error: edit, verify, sign in or try again. */
export function ServerRemedyButton({
  server,
  onConnected,
  ...buttonProps
}: ServerRemedyButtonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { serverActions } = useServices();
  const { state, error } = useServerState(server);

  const connection = useAsyncAction(async () => {
    if (await serverActions.connectServer(server.id)) onConnected?.();
  });

  const lacksKey = server.authType === "key" && server.keyId === null;
  const needsEdit = state === "authFailed" || lacksKey || hasErrorCode(error, "privateKeyMissing");
  const failedServerId = error?.options.jumpHost?.id ?? server.id;

  return (
    <Button
      {...buttonProps}
      label={hasOwnRemedy(state) ? t(REMEDY_KEYS[state]) : t("common.retry")}
      isBusy={connection.isRunning}
      onPress={needsEdit ? () => router.push(`/servers/${failedServerId}/edit`) : connection.run}
    />
  );
}
