import { AppError } from "~/lib/errors/app-error";
import type { LocalFiles } from "~/lib/local-files/local-files";
import type { SftpSession } from "~/lib/ssh/sftp-session";
import { statRegularFile } from "./remote-attributes";
import { getBaseName } from "./remote-path";
import { createProgressReporter, type Transfer } from "./transfer";
import { writeRemoteFile } from "./write-remote-file";

interface TransferContext {
  sftp: SftpSession;
  localFiles: LocalFiles;
  signal: AbortSignal;
  onChange(changes: Partial<Transfer>): void;
  onTemporaryPath(temporaryPath: string): void;
}

type TransferResult = Pick<Transfer, "localUri" | "bytesTotal">;

/** The returned function rejects once the transfer is cancelled, which stops the SFTP operation. */
function createProgressHandler({ signal, onChange }: TransferContext) {
  const reportProgress = createProgressReporter(onChange);

  return async function handleProgress(bytesDone: number): Promise<void> {
    if (signal.aborted) throw new AppError("cancelled", "the transfer was cancelled");
    reportProgress(bytesDone);
  };
}

async function uploadFile(transfer: Transfer, context: TransferContext): Promise<TransferResult> {
  const { localUri, bytesTotal } = transfer;
  const reader = await context.localFiles.openFile(localUri);
  try {
    await writeRemoteFile(context.sftp, {
      path: transfer.remotePath,
      size: bytesTotal,
      allowsOverwrite: transfer.allowsOverwrite,
      readChunk: reader.readBytes,
      onProgress: createProgressHandler(context),
      onTemporaryPath: context.onTemporaryPath,
    });
    return { localUri, bytesTotal };
  } finally {
    await reader.close();
  }
}

async function downloadFile(
  { remotePath }: Transfer,
  context: TransferContext
): Promise<TransferResult> {
  const { size } = await statRegularFile(context.sftp, remotePath);
  context.onChange({ bytesTotal: size });

  const handleProgress = createProgressHandler(context);
  const writer = await context.localFiles.createDownload(getBaseName(remotePath));
  let bytesDone = 0;
  try {
    await context.sftp.download(remotePath, size, async (chunk) => {
      await writer.appendBytes(chunk);
      bytesDone += chunk.length;
      await handleProgress(bytesDone);
    });
    return { localUri: (await writer.finish()).uri, bytesTotal: bytesDone };
  } finally {
    await writer.discard();
  }
}

export function runTransfer(transfer: Transfer, context: TransferContext): Promise<TransferResult> {
  return transfer.direction === "up"
    ? uploadFile(transfer, context)
    : downloadFile(transfer, context);
}
