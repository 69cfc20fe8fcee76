import { createStore } from "zustand/vanilla";
import type { Server } from "~/lib/servers/server";
import type { AuthChallenge, HostKey } from "~/lib/ssh/ssh-client";

interface SecretRequest {
  kind: "password" | "passphrase" | "sudo" | "challenge";
  /** The name of the server, or of the key for a passphrase. */
  subjectName: string;
  /** The previous answer was rejected. */
  isRetry: boolean;
  /** The server's own prompts. Without it, the sheet has one field that is labelled by `kind`. */
  challenge?: AuthChallenge;
}

export interface HostKeyPrompt {
  type: "hostKey";
  server: Server;
  hostKey: HostKey;
  /** Null cancels. */
  resolve(isTrusted: true | null): void;
}

export interface SecretPrompt extends SecretRequest {
  type: "secret";
  /** Null cancels. */
  resolve(answers: string[] | null): void;
}

type Prompt = HostKeyPrompt | SecretPrompt;

interface PromptState {
  /** Oldest first. `PromptHost` shows the first one. */
  prompts: Prompt[];
  confirmHostKey(server: Server, hostKey: HostKey): Promise<boolean>;
  /** Resolves to one answer for each field, or to null when the user cancels. */
  requestSecrets(request: SecretRequest): Promise<string[] | null>;
  cancelAllPrompts(): void;
}

/** The queue of questions that a connection asks the user. */
export function createPromptStore() {
  return createStore<PromptState>((set, get) => {
    function enqueuePrompt<Answer>(
      createPrompt: (resolve: (answer: Answer | null) => void) => Prompt
    ) {
      return new Promise<Answer | null>((resolve) => {
        const prompt = createPrompt((answer) => {
          set({ prompts: get().prompts.filter((queuedPrompt) => queuedPrompt !== prompt) });
          resolve(answer);
        });
        set({ prompts: [...get().prompts, prompt] });
      });
    }

    return {
      prompts: [],

      async confirmHostKey(server, hostKey) {
        const answer = await enqueuePrompt<true>((resolve) => ({
          type: "hostKey",
          server,
          hostKey,
          resolve,
        }));
        return answer === true;
      },

      requestSecrets: (request) =>
        enqueuePrompt<string[]>((resolve) => ({ type: "secret", ...request, resolve })),

      cancelAllPrompts: () => get().prompts.forEach((prompt) => prompt.resolve(null)),
    };
  });
}
