import { Buffer } from "buffer";
import type { CommandRunner } from "~/lib/commands/command-runner";
import { AppError, hasErrorCode } from "~/lib/errors/app-error";
import { statRegularFile } from "~/lib/files/remote-attributes";
import type { SftpSessions } from "~/lib/files/sftp-sessions";
import { writeRemoteFile } from "~/lib/files/write-remote-file";
import type { SftpSession } from "~/lib/ssh/sftp-session";
import {
  assertScriptSuccess,
  assertWriteSuccess,
  buildReadScript,
  buildWriteScript,
} from "./file-scripts";
import { hasSameBytes, MAX_TEXT_FILE_BYTES } from "./text-file";

const READ_TIMEOUT_MS = 120_000;

interface FileAccess {
  serverId: string;
  path: string;
  usesSudo: boolean;
}

export type RemoteTextFiles = ReturnType<typeof createRemoteTextFiles>;

function assertViewableSize(path: string, byteCount: number): void {
  if (byteCount <= MAX_TEXT_FILE_BYTES) return;
  throw new AppError("fileTooLarge", `${path} has more than ${MAX_TEXT_FILE_BYTES} bytes`);
}

async function readThroughSftp(sftp: SftpSession, path: string): Promise<Uint8Array> {
  const { size } = await statRegularFile(sftp, path);
  assertViewableSize(path, size);

  const chunks: Buffer[] = [];
  let byteCount = 0;
  await sftp.download(path, size, async (chunk) => {
    byteCount += chunk.length;
    assertViewableSize(path, byteCount);
    chunks.push(Buffer.from(chunk));
  });
  return Buffer.concat(chunks);
}

/** Reads and writes whole files of up to `MAX_TEXT_FILE_BYTES`, for a user's action. */
export function createRemoteTextFiles(sftpSessions: SftpSessions, commandRunner: CommandRunner) {
  const getTarget = ({ serverId }: FileAccess) => ({ serverId, isInteractive: true });

  async function readBytes(access: FileAccess): Promise<Uint8Array> {
    const { path, usesSudo } = access;
    if (!usesSudo) {
      return sftpSessions.runWithSession(getTarget(access), (sftp) => readThroughSftp(sftp, path));
    }

    const output = await commandRunner.collectOutput(getTarget(access), {
      command: buildReadScript(path, MAX_TEXT_FILE_BYTES + 1),
      mode: "stop",
      usesSudo,
      timeoutMs: READ_TIMEOUT_MS,
    });
    assertScriptSuccess(output);
    assertViewableSize(path, output.stdoutBytes.length);
    return output.stdoutBytes;
  }

  async function writeThroughSftp(access: FileAccess, bytes: Uint8Array): Promise<void> {
    await sftpSessions.runWithSession(getTarget(access), (sftp, onTemporaryPath) =>
      writeRemoteFile(sftp, {
        path: access.path,
        size: bytes.length,
        allowsOverwrite: true,
        requiresSameOwner: true,
        readChunk: async (offset, length) => bytes.subarray(offset, offset + length),
        async onProgress() {},
        onTemporaryPath,
      })
    );
  }

  /** Fails with `fileChanged`, and writes nothing, unless the file still holds `expectedBytes`. */
  async function replaceBytes(
    access: FileAccess,
    expectedBytes: Uint8Array,
    bytes: Uint8Array
  ): Promise<void> {
    const { path, usesSudo } = access;
    if (!hasSameBytes(await readBytes(access), expectedBytes)) {
      throw new AppError("fileChanged", `${path} changed after the diff was calculated`);
    }

    try {
      const command = buildWriteScript(path, expectedBytes.length);
      assertWriteSuccess(
        await commandRunner.collectOutput(getTarget(access), {
          command,
          mode: "continue",
          usesSudo,
          input: bytes,
        })
      );
    } catch (error) {
      // SFTP has just read the path, so a shell that cannot find it has another root directory.
      const requiresSftp = hasErrorCode(error, "noShell", "requestDenied", "pathNotFound");
      if (usesSudo || !requiresSftp) throw error;
      await writeThroughSftp(access, bytes);
    }
  }

  return { readBytes, replaceBytes };
}
