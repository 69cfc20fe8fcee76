import type { Services } from "~/stores/create-services";
import { waitUntil } from "./wait-until";

export function waitForPrompt(services: Services) {
  return waitUntil(() => services.promptStore.getState().prompts[0]);
}

/** Waits for a secret prompt, answers it, and returns it. A null `secret` cancels. */
export async function answerSecretPrompt({ promptStore }: Services, secret: string | null) {
  const prompt = await waitUntil(() =>
    promptStore.getState().prompts.find((queuedPrompt) => queuedPrompt.type === "secret")
  );
  prompt.resolve(secret === null ? null : [secret]);
  return prompt;
}

/** Answers each secret prompt with the next of `answers`, then cancels. Returns the shown prompts. */
export function answerSecretPrompts({ promptStore }: Services, answers: string[]) {
  const shownPrompts: { kind: string; isRetry: boolean }[] = [];

  promptStore.subscribe(({ prompts: [prompt] }) => {
    if (prompt?.type !== "secret") return;

    const answer = answers[shownPrompts.length];
    shownPrompts.push({ kind: prompt.kind, isRetry: prompt.isRetry });
    prompt.resolve(answer === undefined ? null : [answer]);
  });
  return shownPrompts;
}
