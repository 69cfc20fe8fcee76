import { Buffer } from "buffer";
import type { ClientChannel } from "ssh2";
import type { ChannelListener, SshChannel } from "./ssh-client";

/** Forwards the events of `stream` to `listener`, and returns the stream as an `SshChannel`. */
export function wrapSsh2Channel(
  stream: ClientChannel,
  listener: ChannelListener,
  isConnected: () => boolean
): SshChannel {
  const pendingWriteResolvers = new Set<() => void>();
  let exitCode: number | null = null;
  let hasExited = false;
  let isWritable = true;

  function stopWriting(): void {
    isWritable = false;
    // ssh2 never calls back a write that is still queued when the channel closes.
    pendingWriteResolvers.forEach((resolve) => resolve());
  }

  stream.on("data", (chunk: Uint8Array) => listener.onData(chunk, "stdout"));
  stream.stderr.on("data", (chunk: Uint8Array) => listener.onData(chunk, "stderr"));
  stream.on("error", () => stream.close());
  stream.on("exit", (code: number | null) => {
    exitCode = code;
    hasExited = true;
  });

  // "close" waits for the end of stdout only.
  const stderrEnd = new Promise((resolve) => stream.stderr.once("end", resolve));
  stream.once("close", () => {
    const result = { exitCode, isDisconnected: !hasExited && !isConnected() };
    stopWriting();
    stream.stderr.resume();
    void stderrEnd.then(() => listener.onClose(result));
  });

  async function resumeStreams(): Promise<void> {
    stream.resume();
    stream.stderr.resume();
  }

  return {
    write: (data) =>
      new Promise((resolve) => {
        if (!isWritable) return resolve();

        pendingWriteResolvers.add(resolve);
        stream.write(Buffer.from(data), () => {
          pendingWriteResolvers.delete(resolve);
          resolve();
        });
      }),
    async end() {
      if (isWritable) stream.end();
      isWritable = false;
    },
    async pause() {
      stream.pause();
      stream.stderr.pause();
    },
    resume: resumeStreams,
    async resize(cols, rows) {
      if (isConnected()) stream.setWindow(rows, cols, 0, 0);
    },
    async close() {
      stopWriting();
      if (isConnected()) stream.close();
      await resumeStreams();
    },
  };
}
