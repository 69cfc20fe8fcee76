import { waitUntil } from "./wait-until";
import type { Services } from "~/stores/create-services";

/** Waits for a secret prompt, answers it, and returns it. A null `secret` cancels. */
export async function answerSecretPrompt({ promptStore }: Services, secret: string | null) {
  const prompt = await waitUntil(() =>
    promptStore.getState().prompts.find((queuedPrompt) => queuedPrompt.type === "secret")
  );
  prompt.resolve(secret === null ? null : [secret]);
  return prompt;
}
