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

/** Returns true for `ancestorPath` itself, and for each path below it. */
export function isWithinPath(path: string, ancestorPath: string): boolean {
  return path === ancestorPath || path.startsWith(joinPath(ancestorPath, ""));
}

/** Returns the paths from `/` down to `path`, both included. */
export function listPathChain(path: string): string[] {
  return path === "/" ? [path] : [...listPathChain(getParentPath(path)), path];
}

/** Returns the absolute form of a path that can be relative or start with `~`. It follows no link. */
export function resolvePath(typedPath: string, currentPath: string, homePath: string): string {
  const expandedPath = /^~(\/|$)/.test(typedPath) ? homePath + typedPath.slice(1) : typedPath;

  let path = expandedPath.startsWith("/") ? "/" : currentPath;
  for (const segment of expandedPath.split("/")) {
    if (segment === "..") path = getParentPath(path);
    else if (segment !== "" && segment !== ".") path = joinPath(path, segment);
  }
  return path;
}
