import { AppError, type ErrorCode, getErrorMessage } from "~/lib/errors/app-error";
import type { LocalFile, LocalFiles } from "./local-files";

interface SizeLimit {
  maxBytes: number;
  /** The failure for a larger file. */
  errorCode: ErrorCode;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    throw new AppError("notUtf8", getErrorMessage(error));
  }
}

async function readText(localFiles: LocalFiles, { uri, size }: LocalFile): Promise<string> {
  const reader = await localFiles.openFile(uri);
  try {
    return decodeText(await reader.readBytes(0, size));
  } finally {
    await reader.close();
  }
}

/** Reads one picked UTF-8 file and deletes the picker's copy. Resolves to null on cancel. */
export async function pickTextFile(localFiles: LocalFiles, { maxBytes, errorCode }: SizeLimit) {
  const [file] = await localFiles.pickFiles({ allowsMultiple: false });
  if (!file) return null;

  try {
    if (file.size > maxBytes) {
      throw new AppError(errorCode, `${file.name} has ${file.size} bytes, limit ${maxBytes}`);
    }
    return { name: file.name, text: await readText(localFiles, file) };
  } finally {
    await localFiles.deletePickedFile(file.uri);
  }
}
