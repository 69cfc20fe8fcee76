import type en from "~/locales/en.json";

/** Each code has a translated title and message, under `errors` in the locale files. */
export type ErrorCode = keyof typeof en.errors;

interface AppErrorOptions {
  /** Interpolation values of the translated text. */
  values?: Record<string, string | number>;
  /** The jump host on which the failure occurred, when it was not the target server. */
  jumpHost?: { id: string; name: string };
}

/** A failure that the UI can explain. `message` is the technical text behind "Details". */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly options: AppErrorOptions;

  constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message);
    this.name = "AppError";
    this.code = code;
    this.options = options;
  }
}

export function getErrorMessage(error: unknown): string {
  const hasMessage = typeof error === "object" && error !== null && "message" in error;
  return String(hasMessage ? error.message : error);
}

export function convertToAppError(error: unknown): AppError {
  return error instanceof AppError ? error : new AppError("unknown", getErrorMessage(error));
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
