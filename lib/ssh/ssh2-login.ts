import type { Duplex } from "stream";
import type { Client, NextAuthHandler, VerifyCallback } from "ssh2";
import { AppError } from "~/lib/errors/app-error";
import { type AuthChallenge, type ConnectOptions, SSH_TIMEOUT_MS } from "./ssh-client";
import { createAuthSelector } from "./ssh2-auth";
import { classifyTransportError } from "./ssh2-errors";
import { orderHostKeyAlgorithms, parseHostKey } from "./ssh2-host-key";

/** A stalled connection closes after `KEEPALIVE_INTERVAL_MS * (MAX_MISSED_KEEPALIVES + 1)`. */
const KEEPALIVE_INTERVAL_MS = 5_000;
const MAX_MISSED_KEEPALIVES = 2;
const MAX_GREETING_LENGTH = 8192;
const MAX_EXCERPT_LENGTH = 80;

/** Returns a function that reports the peer's first data, up to its SSH version. */
function watchGreeting(socket: Duplex): () => string {
  let greeting = "";
  socket.on("data", function appendGreeting(chunk: Buffer) {
    greeting += chunk.toString("latin1", 0, MAX_GREETING_LENGTH);
    const isComplete = greeting.includes("SSH-") || greeting.length >= MAX_GREETING_LENGTH;
    if (isComplete) socket.removeListener("data", appendGreeting);
  });
  return () => greeting;
}

function classifyLoginError(error: unknown, greeting: string): AppError {
  if (greeting === "" || greeting.includes("SSH-")) return classifyTransportError(error);

  const excerpt = JSON.stringify(greeting.slice(0, MAX_EXCERPT_LENGTH));
  return new AppError("notSsh", `expected an SSH version, received ${excerpt}`);
}

/** Runs the handshake and the authentication on `socket`, within `timeoutMs`. */
export function authenticateClient(
  client: Client,
  socket: Duplex,
  options: ConnectOptions,
  timeoutMs: number
): Promise<{ isOpenSsh: boolean }> {
  return new Promise((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hasFailed = false;
    let firstKeyBlob: Buffer | undefined;

    function failLogin(error: unknown): void {
      hasFailed = true;
      clearTimeout(timer);
      reject(classifyLoginError(error, getGreeting()));
    }

    function startTimer(durationMs: number): void {
      const message = `no login within ${SSH_TIMEOUT_MS} ms`;
      timer = setTimeout(() => failLogin(new AppError("timeout", message)), durationMs);
    }

    async function waitForUser<T>(response: Promise<T>): Promise<T> {
      clearTimeout(timer);
      const value = await response;
      if (hasFailed) throw new AppError("disconnected", "the connection closed during a prompt");
      startTimer(SSH_TIMEOUT_MS);
      return value;
    }

    async function verifyKeyBlob(keyBlob: Uint8Array): Promise<true> {
      const hostKey = await parseHostKey(keyBlob);
      if (await waitForUser(options.verifyHostKey(hostKey))) return true;
      throw new AppError("hostKeyUntrusted", `host key ${hostKey.fingerprint} is not trusted`);
    }

    const answerChallenge = (challenge: AuthChallenge) =>
      waitForUser(options.answerChallenge(challenge));
    const selectAuthRequest = createAuthSelector({ ...options, answerChallenge }, failLogin);

    client.on("error", failLogin);
    client.once("close", () =>
      failLogin(new Error("the server closed the connection during login"))
    );
    client.once("change password", (prompt) => failLogin(new AppError("passwordExpired", prompt)));
    client.once("ready", () => {
      clearTimeout(timer);
      resolve({ isOpenSsh: getGreeting().includes("SSH-2.0-OpenSSH_") });
    });

    client.connect({
      sock: socket,
      username: options.username,
      readyTimeout: 0,
      keepaliveInterval: KEEPALIVE_INTERVAL_MS,
      keepaliveCountMax: MAX_MISSED_KEEPALIVES,
      algorithms: {
        compress: ["none"],
        serverHostKey: orderHostKeyAlgorithms(options.preferredHostKeyType),
      },
      hostVerifier: (keyBlob: Buffer, acceptKey: VerifyCallback) => {
        // A rekey needs a synchronous answer: packets under the new keys follow at once.
        if (firstKeyBlob) return acceptKey(firstKeyBlob.equals(keyBlob));

        firstKeyBlob = Buffer.from(keyBlob);
        verifyKeyBlob(keyBlob).then(acceptKey).catch(failLogin);
      },
      authHandler: (allowedMethods, isPartialSuccess, sendRequest: NextAuthHandler) => {
        selectAuthRequest(allowedMethods, isPartialSuccess).then(sendRequest).catch(failLogin);
      },
    });
    // ssh2 has paused the socket by now, so this listener consumes no data before ssh2's own.
    const getGreeting = watchGreeting(socket);
    startTimer(timeoutMs);
  });
}
