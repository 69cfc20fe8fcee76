import { createStore } from "zustand/vanilla";
import type { CoreServices } from "~/stores/create-connection-services";
import {
  startTerminalSession,
  type TerminalRequest,
  type TerminalSession,
} from "./terminal-session";

interface TerminalState {
  /** In the order of their tabs. */
  sessions: TerminalSession[];
  /** The session that the Terminal tab shows. */
  activeSession: TerminalSession | undefined;
  openSession(request: TerminalRequest): TerminalSession;
  selectSession(session: TerminalSession): void;
  closeSession(session: TerminalSession): void;
}

export function createTerminalStore(core: CoreServices) {
  return createStore<TerminalState>((set, get) => ({
    sessions: [],
    activeSession: undefined,

    openSession(request) {
      const usedOrdinals = get()
        .sessions.filter(
          ({ serverId, title }) => serverId === request.serverId && title === request.title
        )
        .map(({ ordinal }) => ordinal);
      const session = startTerminalSession(core, request, Math.max(0, ...usedOrdinals) + 1);
      set({ sessions: [...get().sessions, session], activeSession: session });
      return session;
    },

    selectSession: (activeSession) => set({ activeSession }),

    closeSession(session) {
      session.dispose();
      const { activeSession, sessions: previousSessions } = get();
      const sessions = previousSessions.filter((candidate) => candidate !== session);
      const adjacentSession = sessions[previousSessions.indexOf(session)] ?? sessions.at(-1);
      set({ sessions, activeSession: activeSession === session ? adjacentSession : activeSession });
    },
  }));
}

/** Returns the server's login shell session: the active one, or else the newest. */
export function findServerSession(
  { sessions, activeSession }: TerminalState,
  serverId: string
): TerminalSession | undefined {
  return [...sessions, activeSession].findLast(
    (session) => session?.serverId === serverId && !session.command
  );
}
