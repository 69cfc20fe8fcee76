import { AppError, type ErrorCode, hasErrorCode } from "~/lib/errors/app-error";

const ERROR_PATTERNS: [RegExp, ErrorCode][] = [
  [/sudo: (command )?not found/, "sudoMissing"],
  [/(password|authentication) is required/, "sudoPasswordRequired"],
  [/incorrect (password|authentication) attempt/, "sudoRejected"],
];

/** Explains the stderr of a sudo that exited without starting its command. */
export function parseSudoError(stderr: string): AppError {
  const [, code = "sudoDenied"] = ERROR_PATTERNS.find(([pattern]) => pattern.test(stderr)) ?? [];
  return new AppError(code, stderr);
}

export function isSudoError(error: unknown): boolean {
  return hasErrorCode(error, "sudoMissing", "sudoPasswordRequired", "sudoRejected", "sudoDenied");
}
