import type { TerminalSession } from "~/stores/terminal/terminal-session";
import type { TerminalView } from "~/stores/terminal/terminal-view";

export interface SessionViewProps {
  session: TerminalSession;
  view: TerminalView;
}
