import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ServerRemedyButton } from "~/components/servers/ServerRemedyButton";
import { Button } from "~/components/ui/Button";
import { ErrorDetails } from "~/components/ui/ErrorDetails";
import { Text } from "~/components/ui/Text";
import { useErrorText } from "~/hooks/useErrorText";
import { useTerminalSession } from "~/hooks/useTerminalSession";
import { isBlockingError } from "~/lib/servers/server-state";
import { RECONNECT_DELAYS_MS } from "~/lib/terminal/session-status";
import { getTintColor } from "~/lib/theme";
import type { TerminalSession } from "~/stores/terminal/terminal-session";
import { SESSION_STATE_COLORS } from "./session-state-colors";

/** Says why a session that has had a shell accepts no input, and offers a new shell. */
export function SessionBanner({ session }: { session: TerminalSession }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { state, hasOpened, isOpening, retries, error, exitCode, server } =
    useTerminalSession(session);
  if (state === "open" || !hasOpened || !server) return null;

  function getBannerText(): { title: string; message?: string; details?: string } {
    if (error) return getErrorText(error);
    if (state === "connecting") return { title: t("terminal.state.connecting") };
    if (state === "closed") {
      const message = exitCode ? t("terminal.banner.exitCode", { exitCode }) : undefined;
      return { title: t("terminal.banner.ended"), message };
    }
    return {
      title: t("errors.disconnected.title"),
      message: t("terminal.banner.attempt", {
        attempt: retries + 1,
        total: RECONNECT_DELAYS_MS.length,
      }),
    };
  }

  const { title, message, details } = getBannerText();
  const color = SESSION_STATE_COLORS[state];

  return (
    <View
      className="border-b px-3 py-2"
      style={{ backgroundColor: getTintColor(color, 0.1), borderColor: getTintColor(color, 0.3) }}
    >
      <View className="flex-row items-center gap-3">
        <View role="alert" accessible aria-live="polite" className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          {message ? <Text variant="secondary">{message}</Text> : null}
        </View>
        {error && isBlockingError(error) ? (
          <ServerRemedyButton size="small" server={server} onConnected={session.reconnect} />
        ) : (
          <Button
            size="small"
            label={t(state === "closed" ? "terminal.newShell" : "terminal.reconnect")}
            isBusy={isOpening}
            onPress={session.reconnect}
          />
        )}
      </View>
      {details ? <ErrorDetails details={details} /> : null}
    </View>
  );
}
