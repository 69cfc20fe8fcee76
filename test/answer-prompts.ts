import type { Services } from "~/stores/create-services";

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
