import { useIsFocused } from "expo-router";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import { useEffectEvent, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { IconButton } from "~/components/ui/IconButton";
import { useShowTerminal } from "~/hooks/useOpenTerminal";
import { useServices } from "~/hooks/useServices";
import { formatLogin, type Server } from "~/lib/servers/server";
import { findServerSession } from "~/stores/terminal/terminal-store";
import { SessionTab } from "./SessionTab";
import { TerminalPane } from "./TerminalPane";

/** Shows the server's session, and starts one when the user selects the segment and none exists. */
export function TerminalSegment({ server }: { server: Server }) {
  const { t } = useTranslation();
  const { terminalStore } = useServices();
  const showTerminal = useShowTerminal();
  const isFocused = useIsFocused();
  const session = useStore(terminalStore, (state) => findServerSession(state, server.id));

  function ensureSession(): void {
    const state = terminalStore.getState();
    if (isFocused && !findServerSession(state, server.id)) {
      state.openSession({ serverId: server.id });
    }
  }

  const handleMount = useEffectEvent(ensureSession);
  useLayoutEffect(() => handleMount(), []);

  if (!session) {
    return (
      <EmptyState
        icon={SquareTerminal}
        title={t("terminal.empty.title")}
        message={formatLogin(server)}
      >
        <Button label={t("terminal.newSession")} onPress={ensureSession} />
      </EmptyState>
    );
  }
  return (
    <TerminalPane
      session={session}
      title={
        <View className="items-start pl-3">
          <SessionTab session={session} isSelected onSelect={() => showTerminal(session)} />
        </View>
      }
      action={
        <IconButton
          icon={Maximize2}
          label={t("terminal.showInTab")}
          iconSize={18}
          onPress={() => showTerminal(session)}
        />
      }
    />
  );
}
