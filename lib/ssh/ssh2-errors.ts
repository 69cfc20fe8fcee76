import { AppError, type ErrorCode, getErrorMessage } from "~/lib/errors/app-error";

/** The native sockets report only a message, so these cover the texts of Node, Android and iOS. */
const ERROR_PATTERNS: [RegExp, ErrorCode][] = [
  [/ENOTFOUND|EAI_|unable to resolve host|not known|name resolution/i, "hostNotFound"],
  [/ECONNREFUSED|connection refused/i, "refused"],
  [/EHOSTUNREACH|no route to host|host unreachable/i, "noRouteToHost"],
  [/ENETUNREACH|EHOSTDOWN|network is (unreachable|down)|host is down/i, "networkUnreachable"],
  [/ETIMEDOUT|timed out|timeout|after \d+ms$/i, "timeout"],
  [/no matching|no mutual/i, "noCommonAlgorithm"],
  [/identification|greeting|header line|protocol version/i, "notSsh"],
  [/administratively prohibited|channel open failure: open failed/i, "forwardingDenied"],
  [/too many authentication failures/i, "authFailed"],
];

/** Classifies a failure of the socket or of the SSH transport. */
export function classifyTransportError(error: unknown): AppError {
  if (error instanceof AppError) return error;

  // Node reports a failure on several addresses with a code and an empty message.
  const hasCode = typeof error === "object" && error !== null && "code" in error;
  const message = getErrorMessage(error) || String(hasCode ? error.code : error);
  const [, code = "disconnected"] = ERROR_PATTERNS.find(([pattern]) => pattern.test(message)) ?? [];
  return new AppError(code, message);
}

/** ssh2 sets a numeric `reason` only when the server answered with SSH_MSG_CHANNEL_OPEN_FAILURE. */
export function classifyChannelError(error: Error): AppError {
  const isRefused = "reason" in error && typeof error.reason === "number";
  return new AppError(isRefused ? "channelRefused" : "requestDenied", error.message);
}

/** Text from an rc file precedes the server's first SFTP packet, which ssh2 then cannot parse. */
export function classifySftpStartError(error: Error): AppError {
  const channelError = classifyChannelError(error);
  if (channelError.code === "channelRefused") return channelError;

  const isProtocolError = "level" in error && error.level === "sftp-protocol";
  return new AppError(isProtocolError ? "sftpGreeting" : "sftpUnavailable", error.message);
}

const SFTP_STATUS_CODES = new Map<unknown, ErrorCode>([
  [2, "pathNotFound"],
  [3, "permissionDenied"],
]);

/** An error without a status code is not the server's answer: the session has ended. */
export function classifySftpError(error: Error, path: string): AppError {
  const message = `${path}: ${error.message}`;
  if (!("code" in error)) return new AppError("disconnected", message);
  return new AppError(SFTP_STATUS_CODES.get(error.code) ?? "sftpFailure", message);
}
