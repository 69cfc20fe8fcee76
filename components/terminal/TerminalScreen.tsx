import { useStore } from "zustand";
import { Screen } from "~/components/ui/Screen";
import { useServices } from "~/hooks/useServices";
import { EmptyTerminal } from "./EmptyTerminal";
import { NewSessionButton } from "./NewSessionButton";
import { SessionTabs } from "./SessionTabs";
import { TerminalPane } from "./TerminalPane";

export function TerminalScreen() {
  const activeSession = useStore(useServices().terminalStore, (state) => state.activeSession);

  return (
    <Screen>
      {activeSession ? (
        <TerminalPane
          session={activeSession}
          title={<SessionTabs />}
          action={<NewSessionButton />}
        />
      ) : (
        <EmptyTerminal />
      )}
    </Screen>
  );
}
