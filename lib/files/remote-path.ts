/** `name` is one path segment, and is never interpreted. */
export function joinPath(directoryPath: string, name: string): string {
  return directoryPath.endsWith("/") ? directoryPath + name : `${directoryPath}/${name}`;
}

/** `path` is absolute, without a trailing slash. The parent of `/` is `/`. */
export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf("/")) || "/";
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}
