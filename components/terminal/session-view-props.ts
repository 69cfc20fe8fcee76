import type { TerminalSession } from "~/stores/terminal-session";
import type { TerminalView } from "~/stores/terminal-view";

export interface SessionViewProps {
  session: TerminalSession;
  view: TerminalView;
}
