import { posix } from "node:path";
import { AppError, type ErrorCode } from "~/lib/errors/app-error";
import type { RemoteAttributes, SftpSession } from "~/lib/ssh/sftp-session";
import { encodeUtf8 } from "~/lib/text/utf8";

const HOME_DIRECTORY = "/home/deploy";
const DEFAULT_ATTRIBUTES = {
  mode: 0o644,
  uid: 1000,
  gid: 1000,
  modifiedAt: Date.UTC(2026, 0, 6, 12),
};

interface FakeNode extends Omit<RemoteAttributes, "size"> {
  /** A file's bytes, or a link's target. */
  content: Uint8Array;
  /** Makes every operation on the node fail. */
  errorCode?: ErrorCode;
}

/** An in-memory directory tree. A relative path starts at `/home/deploy`. */
export function createFakeFileSystem() {
  const nodes = new Map<string, FakeNode>();
  const resolvePath = (path: string) => posix.resolve(HOME_DIRECTORY, path);

  function addNode(path: string, overrides: Partial<FakeNode>): void {
    const parentPath = posix.dirname(resolvePath(path));
    nodes.set(resolvePath(path), {
      ...DEFAULT_ATTRIBUTES,
      type: "file",
      content: new Uint8Array(),
      ...overrides,
    });
    if (!nodes.has(parentPath)) addNode(parentPath, { type: "directory", mode: 0o755 });
  }

  function getNode(path: string): FakeNode {
    const node = nodes.get(resolvePath(path));
    if (!node || node.errorCode) {
      throw new AppError(node?.errorCode ?? "pathNotFound", `${path} is not accessible`);
    }
    return node;
  }

  function readText(path: string): string {
    return new TextDecoder().decode(getNode(path).content);
  }

  function followLinks(path: string): string {
    if (getNode(path).type !== "link") return resolvePath(path);
    return followLinks(posix.resolve(resolvePath(path), "..", readText(path)));
  }

  function getAttributes({
    type,
    mode,
    uid,
    gid,
    modifiedAt,
    content,
  }: FakeNode): RemoteAttributes {
    return { type, mode, uid, gid, modifiedAt, size: content.length };
  }

  async function removeNode(path: string): Promise<void> {
    getNode(path);
    nodes.delete(path);
  }

  async function moveNode(oldPath: string, newPath: string): Promise<void> {
    const movedNodes = [...nodes].filter(([path]) => `${path}/`.startsWith(`${oldPath}/`));
    for (const [path, node] of movedNodes) {
      await removeNode(path);
      nodes.set(newPath + path.slice(oldPath.length), node);
    }
  }

  const operations: Omit<SftpSession, "close"> = {
    async list(directoryPath, onBatch) {
      const parentPath = followLinks(directoryPath);
      const children = [...nodes].filter(
        ([path]) => path !== "/" && posix.dirname(path) === parentPath
      );
      await onBatch(
        children.map(([path, node]) => ({ name: posix.basename(path), ...getAttributes(node) }))
      );
    },
    download: async (path, _size, writeChunk) => writeChunk(getNode(followLinks(path)).content),
    async upload(path, { size, mode, readChunk, onProgress }) {
      addNode(path, { content: await readChunk(0, size), mode: mode & ~0o022 });
      await onProgress(size);
    },
    stat: async (path) => getAttributes(getNode(followLinks(path))),
    lstat: async (path) => getAttributes(getNode(path)),
    realpath: async (path) => followLinks(path),
    readlink: async (path) => readText(path),
    chmod: async (path, mode) => void Object.assign(getNode(followLinks(path)), { mode }),
    chown: async (path, uid, gid) => void Object.assign(getNode(followLinks(path)), { uid, gid }),
    mkdir: async (path) => addNode(path, { type: "directory", mode: 0o755 }),
    rmdir: removeNode,
    remove: removeNode,
    rename: moveNode,
    renameAtomically: (oldPath, newPath) => moveNode(oldPath, newPath).then(() => true),
  };

  addNode(HOME_DIRECTORY, { type: "directory", mode: 0o755 });
  return {
    operations,
    nodes,
    readText,
    /** Adds a node and its parent directories. `text` is a file's content or a link's target. */
    addEntry: (path: string, text = "", overrides: Partial<FakeNode> = {}) =>
      addNode(path, { content: encodeUtf8(text), ...overrides }),
  };
}
