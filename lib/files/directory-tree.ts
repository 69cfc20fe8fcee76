import pLimit from "p-limit";
import { AppError } from "~/lib/errors/app-error";
import type { RemoteEntry, SftpSession } from "~/lib/ssh/sftp-session";
import { joinPath } from "./remote-path";

export const MAX_COUNTED_ITEMS = 10_000;
/** Below the 100 open handles that older OpenSSH servers allow. */
const MAX_CONCURRENT_REQUESTS = 48;

/** `type` is the one that the user saw. Only a path that is still a directory is descended into. */
export interface TreeRoot extends Pick<RemoteEntry, "type"> {
  path: string;
}

interface TreeVisitor {
  onChildren?(childCount: number): void;
  /** Called for a directory after all of its children. */
  onLeave?(path: string, isDirectory: boolean): Promise<void>;
}

/** Never follows a link. After the first failure, or once `signal` aborts, it sends no request. */
async function walkTrees(
  sftp: SftpSession,
  roots: TreeRoot[],
  signal: AbortSignal,
  visitor: TreeVisitor
): Promise<void> {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  const errors: unknown[] = [];

  function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    return limitConcurrency(async () => {
      if (signal.aborted) throw new AppError("cancelled", "the directory walk was cancelled");
      if (errors.length > 0) throw errors[0];
      return request().catch((error: unknown) => {
        errors.push(error);
        throw error;
      });
    });
  }

  async function visitChildren(directoryPath: string): Promise<void> {
    const children: RemoteEntry[] = [];
    await sendRequest(() =>
      sftp.list(directoryPath, async (entries) => {
        visitor.onChildren?.(entries.length);
        children.push(...entries);
      })
    );
    await Promise.all(
      children.map(({ name, type }) => visitEntry({ path: joinPath(directoryPath, name), type }))
    );
  }

  async function visitEntry({ path, type }: TreeRoot): Promise<void> {
    // A listing can be outdated, and some servers list a link with the attributes of its target.
    const isDirectory =
      type === "directory" && (await sendRequest(() => sftp.lstat(path))).type === "directory";
    if (isDirectory) await visitChildren(path);
    const { onLeave } = visitor;
    if (onLeave) await sendRequest(() => onLeave(path, isDirectory));
  }

  await Promise.all(roots.map(visitEntry));
}

/** Counts the items below `roots`. It stops once the count exceeds `MAX_COUNTED_ITEMS`. */
export async function countDescendants(
  sftp: SftpSession,
  roots: TreeRoot[],
  signal: AbortSignal
): Promise<number> {
  let itemCount = 0;

  function addChildren(childCount: number): void {
    itemCount += childCount;
    if (itemCount > MAX_COUNTED_ITEMS) {
      throw new RangeError(`itemCount exceeds ${MAX_COUNTED_ITEMS}`);
    }
  }

  try {
    await walkTrees(sftp, roots, signal, { onChildren: addChildren });
  } catch (error) {
    if (itemCount <= MAX_COUNTED_ITEMS) throw error;
  }
  return itemCount;
}

export function deleteTrees(
  sftp: SftpSession,
  roots: TreeRoot[],
  signal: AbortSignal
): Promise<void> {
  return walkTrees(sftp, roots, signal, {
    onLeave: (path, isDirectory) => (isDirectory ? sftp.rmdir(path) : sftp.remove(path)),
  });
}
