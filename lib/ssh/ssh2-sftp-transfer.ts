import type { OpenMode, SFTPWrapper } from "ssh2";
import { BYTES_PER_MEGABYTE } from "~/lib/byte-units";
import { AppError, hasErrorCode } from "~/lib/errors/app-error";
import { runPipelinedRequests } from "./request-pipeline";
import type { UploadSource } from "./sftp-session";
import { sendSftpRequest } from "./ssh2-sftp-request";

/** With its header, a request of this size fits one 32 kB SSH packet, which every server accepts. */
const CHUNK_BYTES = 31 * 1024;

/** A smaller upload ends before a second channel has opened. */
const MIN_TWO_CHANNEL_BYTES = 8 * BYTES_PER_MEGABYTE;

/**
 * OpenSSH accepts 2 MB for each channel and round trip, so a second channel doubles the upload rate.
 * Other servers get one channel: some store a file in a way that forbids a second writer.
 */
export type OpenUploadChannel = () => Promise<SFTPWrapper>;

interface OpenFile {
  sftp: SFTPWrapper;
  path: string;
  handle: Buffer;
}

/** A server may return less than requested, so only an empty read marks the end of the file. */
async function readRange({ sftp, path, handle }: OpenFile, offset: number, length: number) {
  const buffer = Buffer.allocUnsafe(length);
  let filledLength = 0;
  while (filledLength < length) {
    const readLength = await sendSftpRequest<number>(path, (callback) =>
      sftp.read(
        handle,
        buffer,
        filledLength,
        length - filledLength,
        offset + filledLength,
        callback
      )
    );
    if (readLength === 0) break;
    filledLength += readLength;
  }
  return new Uint8Array(buffer.buffer, buffer.byteOffset, filledLength);
}

async function readToEnd(file: OpenFile, writeChunk: (chunk: Uint8Array) => Promise<void>) {
  for (let offset = 0; ; offset += CHUNK_BYTES) {
    const chunk = await readRange(file, offset, CHUNK_BYTES);
    await writeChunk(chunk);
    if (chunk.length < CHUNK_BYTES) return;
  }
}

function readPipelined(
  file: OpenFile,
  size: number,
  writeChunk: (chunk: Uint8Array) => Promise<void>
) {
  let hasReachedEnd = false;

  return runPipelinedRequests(
    Math.ceil(size / CHUNK_BYTES),
    (index) =>
      readRange(file, index * CHUNK_BYTES, Math.min(CHUNK_BYTES, size - index * CHUNK_BYTES)),
    async (chunk) => {
      // A file that was truncated and then grew again must not continue after the gap.
      if (hasReachedEnd) return;
      hasReachedEnd = chunk.length < CHUNK_BYTES;
      await writeChunk(chunk);
    }
  );
}

/** Resolves to the offset after the written range. */
async function writeRange({ sftp, path, handle }: OpenFile, source: UploadSource, offset: number) {
  const length = Math.min(CHUNK_BYTES, source.size - offset);
  const chunk = await source.readChunk(offset, length);
  if (chunk.length !== length) {
    throw new RangeError(`expected ${length} bytes at offset ${offset}, received ${chunk.length}`);
  }

  const buffer = Buffer.from(chunk.buffer, chunk.byteOffset, length);
  await sendSftpRequest(path, (callback) =>
    sftp.write(handle, buffer, 0, length, offset, callback)
  );
  return offset + length;
}

/** SFTP has no status code for a full disk. Resolves to false without OpenSSH's statvfs extension. */
async function isDiskFull({ sftp, path }: OpenFile): Promise<boolean> {
  const [outcome] = await Promise.allSettled([
    sendSftpRequest<{ f_bavail: number; f_frsize: number }>(path, (callback) =>
      sftp.ext_openssh_statvfs(path, callback)
    ),
  ]);
  return (
    outcome.status === "fulfilled" &&
    outcome.value.f_bavail * outcome.value.f_frsize <= 2 * CHUNK_BYTES
  );
}

function closeFile({ sftp, path, handle }: OpenFile): Promise<void> {
  return sendSftpRequest(path, (callback) => sftp.close(handle, callback));
}

async function openFile(
  sftp: SFTPWrapper,
  path: string,
  flags: OpenMode,
  mode?: number
): Promise<OpenFile> {
  const handle = await sendSftpRequest<Buffer>(path, (callback) =>
    sftp.open(path, flags, { mode }, callback)
  );
  return { sftp, path, handle };
}

export async function downloadRemoteFile(
  sftp: SFTPWrapper,
  path: string,
  size: number,
  writeChunk: (chunk: Uint8Array) => Promise<void>
): Promise<void> {
  const file = await openFile(sftp, path, "r");
  try {
    await (size === 0 ? readToEnd(file, writeChunk) : readPipelined(file, size, writeChunk));
  } finally {
    void Promise.allSettled([closeFile(file)]);
  }
}

export async function uploadRemoteFile(
  sftp: SFTPWrapper,
  path: string,
  source: UploadSource,
  openUploadChannel: OpenUploadChannel | null
): Promise<void> {
  const file = await openFile(sftp, path, "wx", source.mode);
  const files = [file];
  // The upload starts at once. It continues on one channel if the server refuses the second.
  const secondChannel = source.size >= MIN_TWO_CHANNEL_BYTES ? openUploadChannel?.() : undefined;
  const secondOpen = Promise.allSettled([
    secondChannel?.then(async (channel) => files.push(await openFile(channel, path, "r+"))),
  ]);

  try {
    await runPipelinedRequests(
      Math.ceil(source.size / CHUNK_BYTES),
      (index) => writeRange(files[index % files.length] ?? file, source, index * CHUNK_BYTES),
      source.onProgress
    );
    await secondOpen;
    // A network filesystem can report a failed write only now.
    await Promise.all(files.splice(0).map(closeFile));
  } catch (error) {
    void Promise.allSettled(files.map(closeFile));
    const isFull = hasErrorCode(error, "sftpFailure") && (await isDiskFull(file));
    throw isFull ? new AppError("diskFull", `${path}: no space left on the device`) : error;
  } finally {
    void Promise.allSettled([secondChannel?.then((channel) => channel.end())]);
  }
}
