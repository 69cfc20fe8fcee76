import { calculatePercent } from "./usage-level";

const KILOBYTES_PER_GIGABYTE = 1024 * 1024;

/** The numeric columns of a `df -P` row. The source before them and the mount can hold spaces. */
const NUMERIC_COLUMNS_PATTERN = / (\d{1,20}) +(\d{1,20}) +(-?\d{1,20}) +(?:\d+%|-) +(\/.*)$/;

const PSEUDO_SOURCE_PATTERN =
  /^(tmpfs|devtmpfs|devfs|udev|ramfs|overlay(fs)?(:.*)?|shm|none|proc|sysfs|cgroup\w*|efivarfs|squashfuse|snapfuse)$/;
const SYSTEM_MOUNT_PATTERN =
  /^\/(dev|proc|sys|run(?!\/media\/)|rom|snap|var\/lib\/snapd\/snap)(\/|$)/;
const CONTAINER_MOUNT_PATTERN =
  /\/(docker\/(overlay2|containers|devicemapper\/mnt|zfs\/graph)|kubelet\/pods)\/|^\/etc\/(hosts|hostname|resolv\.conf)$/;
const IMAGE_SOURCE_PATTERN = /^\/dev\/(loop|sr)\d/;
/** `//host/share` for SMB; `host:/export` for NFS, SSHFS and rclone. */
const REMOTE_SOURCE_PATTERN = /^(\/\/|[^/]+:)/;

export interface Disk {
  mount: string;
  usedGB: number;
  totalGB: number;
  usedPct: number;
}

interface DfRow {
  source: string;
  total: number;
  used: number;
  available: number;
  mount: string;
}

function parseRow(line: string): DfRow[] {
  const match = NUMERIC_COLUMNS_PATTERN.exec(line);
  if (!match) return [];

  const [, total, used, available, mount = ""] = match;
  const source = line.slice(0, match.index).trim();
  return [
    { source, total: Number(total), used: Number(used), available: Number(available), mount },
  ];
}

function isStorageRow({ source, total, used, mount }: DfRow): boolean {
  if (total === 0) return false;
  if (mount === "/") return true;

  const isReadOnlyImage = IMAGE_SOURCE_PATTERN.test(source) && used === total;
  return !(
    isReadOnlyImage ||
    PSEUDO_SOURCE_PATTERN.test(source) ||
    SYSTEM_MOUNT_PATTERN.test(mount) ||
    CONTAINER_MOUNT_PATTERN.test(mount)
  );
}

/** Returns one row for each filesystem, under its shortest mount path. */
function parseStorageRows(dfOutput: string): DfRow[] {
  const rows = dfOutput.split(/\r?\n/).flatMap(parseRow).filter(isStorageRow);
  // A later mount on the same path hides the earlier one.
  const visibleRows = [...new Map(rows.map((row) => [row.mount, row])).values()];

  const rowsByFilesystem = new Map<string, DfRow>();
  for (const row of visibleRows) {
    const filesystemKey = `${row.source} ${row.total}`;
    const existingRow = rowsByFilesystem.get(filesystemKey);
    if (!existingRow || row.mount.length < existingRow.mount.length) {
      rowsByFilesystem.set(filesystemKey, row);
    }
  }
  return [...rowsByFilesystem.values()].sort((first, second) =>
    first.mount < second.mount ? -1 : 1
  );
}

/** Parses `df -P -k`. `usedPct` is used / (used + available), rounded up as `df` does. */
export function parseDisks(dfOutput: string): Disk[] {
  return parseStorageRows(dfOutput).map(({ mount, used, total, available }) => ({
    mount,
    usedGB: used / KILOBYTES_PER_GIGABYTE,
    totalGB: total / KILOBYTES_PER_GIGABYTE,
    usedPct: Math.ceil(calculatePercent(used, used + available)),
  }));
}

/** Returns the mount paths of network filesystems. */
export function parseRemoteMounts(dfOutput: string): string[] {
  return parseStorageRows(dfOutput)
    .filter(({ source, mount }) => mount !== "/" && REMOTE_SOURCE_PATTERN.test(source))
    .map(({ mount }) => mount);
}
