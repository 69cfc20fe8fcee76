import type { AnyAuthMethod, AuthenticationType, Prompt } from "ssh2";
import { AppError } from "~/lib/errors/app-error";
import type { ConnectOptions } from "./ssh-client";

const MAX_CHALLENGE_ATTEMPTS = 3;

/** Matches "Password:", "me@host's password:" and "Password for me:", but no one-time password. */
const PASSWORD_PROMPT_PATTERN = /^\s*(?:\S+'s |ldap |unix )?password(?: for \S+)?\s*:?\s*$/i;

type AuthOptions = Pick<ConnectOptions, "username" | "credentials" | "answerChallenge">;

/**
 * Returns the function that selects each authentication request of one login. It rejects instead
 * of sending rejected credentials a second time, so a wrong password costs one failed login.
 */
export function createAuthSelector(options: AuthOptions, onError: (error: unknown) => void) {
  const { username, credentials } = options;
  let answerSource: "none" | "credentials" | "user" = "none";
  let unusedPassword = credentials.type === "password" ? credentials.password : null;
  let rejectedAnswerCount = 0;

  async function requestAnswers(prompts: string[], instructions = ""): Promise<string[]> {
    answerSource = "user";
    const isRetry = rejectedAnswerCount > 0;
    const answers = await options.answerChallenge({ instructions, prompts, isRetry });
    if (!answers) throw new AppError("signInRequired", "the login challenge was not answered");
    return answers;
  }

  function createKeyboardInteractiveRequest(): AnyAuthMethod {
    let password = unusedPassword;

    async function answerPrompts(prompts: Prompt[], instructions: string): Promise<string[]> {
      const texts = prompts.map(({ prompt }) => prompt);
      const passwordIndex = texts.findIndex((text) => PASSWORD_PROMPT_PATTERN.test(text));
      if (password === null || passwordIndex === -1) return requestAnswers(texts, instructions);

      const otherTexts = texts.filter((_, index) => index !== passwordIndex);
      const answers = otherTexts.length > 0 ? await requestAnswers(otherTexts, instructions) : [];
      const allAnswers = [
        ...answers.slice(0, passwordIndex),
        password,
        ...answers.slice(passwordIndex),
      ];
      password = null;
      return allAnswers;
    }

    answerSource = "credentials";
    return {
      type: "keyboard-interactive",
      username,
      prompt: (_name, instructions, _language, prompts, sendAnswers) => {
        answerPrompts(prompts, instructions).then(sendAnswers).catch(onError);
      },
    };
  }

  function createFirstRequest(): AnyAuthMethod {
    // "none" returns the server's methods without counting as a failed login.
    if (credentials.type === "password") return { type: "none", username };

    answerSource = "credentials";
    return { type: "publickey", username, key: credentials.privateKey };
  }

  function recordRejection(): void {
    if (answerSource === "credentials") {
      throw new AppError(
        "authFailed",
        `the server rejected the ${credentials.type} of ${username}`
      );
    }
    if (answerSource === "user") rejectedAnswerCount += 1;
    if (rejectedAnswerCount === MAX_CHALLENGE_ATTEMPTS) {
      throw new AppError("codeRejected", `the server rejected ${rejectedAnswerCount} answers`);
    }
  }

  return async function selectAuthRequest(
    allowedMethods: AuthenticationType[] | null,
    isPartialSuccess: boolean
  ): Promise<AnyAuthMethod> {
    if (allowedMethods === null) return createFirstRequest();
    if (isPartialSuccess) unusedPassword = null;
    else recordRejection();

    if (allowedMethods.includes("password") && unusedPassword !== null) {
      answerSource = "credentials";
      return { type: "password", username, password: unusedPassword };
    }
    if (allowedMethods.includes("keyboard-interactive")) return createKeyboardInteractiveRequest();
    if (allowedMethods.includes("password")) {
      const [password = ""] = await requestAnswers(["Password:"]);
      return { type: "password", username, password };
    }
    throw new AppError("authMethodDenied", `the server allows only: ${allowedMethods.join(", ")}`);
  };
}
