import { classifySftpError } from "./ssh2-errors";

type RequestCallback<Result> = (error: Error | null | undefined, result: Result) => void;

/** Converts one ssh2 SFTP call to a promise. `path` names the subject in the error message. */
export function sendSftpRequest<Result = void>(
  path: string,
  send: (callback: RequestCallback<Result>) => void
): Promise<Result> {
  return new Promise((resolve, reject) => {
    send((error, result) => (error ? reject(classifySftpError(error, path)) : resolve(result)));
  });
}
