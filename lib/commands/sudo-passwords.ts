import { AppError } from "~/lib/errors/app-error";
import type { ConnectionTarget } from "~/lib/ssh/connection-pool";

/** "unknown": the channel ended before sudo answered. */
export type PasswordResult = "accepted" | "rejected" | "unknown";

/** A sudo process that has asked for a password. */
interface SudoPrompt {
  isWaiting(): boolean;
  submitPassword(password: string): Promise<PasswordResult>;
}

interface SudoSession {
  password: string | null;
  cancelCount: number;
  /** Resolves when every queued prompt has its result. */
  queueEnd: Promise<unknown>;
}

export type SudoPasswords = ReturnType<typeof createSudoPasswords>;

/** Holds each server's sudo password in memory. `requestPassword` resolves to null on cancel. */
export function createSudoPasswords(
  requestPassword: (serverId: string, isRetry: boolean) => Promise<string | null>
) {
  const sessions = new Map<string, SudoSession>();

  function getSession(serverId: string): SudoSession {
    const session = sessions.get(serverId) ?? {
      password: null,
      cancelCount: 0,
      queueEnd: Promise.resolve(),
    };
    sessions.set(serverId, session);
    return session;
  }

  async function readUserPassword(target: ConnectionTarget, isRetry: boolean): Promise<string> {
    if (!target.isInteractive) throw new AppError("sudoPasswordRequired", "sudo needs a password");

    const password = await requestPassword(target.serverId, isRetry);
    if (password === null) {
      getSession(target.serverId).cancelCount += 1;
      throw new AppError("cancelled", "the sudo prompt was cancelled");
    }
    // sudo reads one line. A second line would become another attempt, or the command's input.
    return /[\r\n]/.test(password) ? readUserPassword(target, true) : password;
  }

  async function submitUntilAccepted(target: ConnectionTarget, prompt: SudoPrompt): Promise<void> {
    const session = getSession(target.serverId);
    for (let isRetry = false; prompt.isWaiting(); isRetry = true) {
      const isVerified = session.password !== null;
      const password = session.password ?? (await readUserPassword(target, isRetry));
      session.password = password;

      const result = await prompt.submitPassword(password);
      if (result === "rejected" || (result === "unknown" && !isVerified)) session.password = null;
    }
  }

  function forgetPassword(serverId: string): void {
    getSession(serverId).password = null;
  }

  return {
    hasPassword: (serverId: string) => getSession(serverId).password !== null,
    forgetPassword,
    forgetAllPasswords: () => [...sessions.keys()].forEach(forgetPassword),

    /** A server's prompts are answered one at a time, so a wrong password costs one failed attempt. */
    answerPrompt(target: ConnectionTarget, prompt: SudoPrompt): Promise<void> {
      const session = getSession(target.serverId);
      const { cancelCount } = session;
      const answer = session.queueEnd.then(() => {
        if (session.cancelCount === cancelCount) return submitUntilAccepted(target, prompt);
        throw new AppError("cancelled", "the sudo prompt of a concurrent command was cancelled");
      });
      session.queueEnd = Promise.allSettled([answer]);
      return answer;
    },
  };
}
