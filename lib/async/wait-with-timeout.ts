import { AppError } from "~/lib/errors/app-error";

/** Settles as `promise` does, or rejects with the code `timeout` after `timeoutMs`. */
export function waitWithTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError("timeout", `no result within ${timeoutMs} ms`)),
      timeoutMs
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
