/** Images, overlays and network filesystems are often read-only by design. */
const DISK_TYPE_PATTERN = /^(ext[234]|xfs|btrfs|bcachefs|f2fs|jfs|ubifs|vfat|exfat|ntfs3)$/;

export interface ReadOnlyMount {
  mount: string;
  /** The filesystem is configured as writable, or the kernel has marked it after an error. */
  isUnexpected: boolean;
}

function unescapeMountPath(path: string): string {
  return path.replace(/\\([0-7]{3})/g, (_, octal: string) =>
    String.fromCharCode(parseInt(octal, 8))
  );
}

/** Parses `/proc/mounts`. `writablePaths` has one line for each fstab entry without `ro`. */
export function parseReadOnlyMounts(mountTable: string, writablePaths: string): ReadOnlyMount[] {
  const writableMounts = new Set(
    writablePaths.split("\n").map((path) => path.replace(/(.)\/$/, "$1"))
  );
  const rows = mountTable.split("\n").map((line) => line.split(" "));
  // A later mount on the same path hides the earlier one.
  const visibleRows = new Map(rows.map((row) => [row[1], row]));

  return [...visibleRows.values()].flatMap(([, path = "", type = "", optionList = ""]) => {
    const options = optionList.split(",");
    // Since Linux 6.15, ext4 keeps `rw` after an error and adds this option.
    const hasFailed = options.includes("emergency_ro");
    if (!hasFailed && !options.includes("ro")) return [];

    const isUnexpected = hasFailed || (DISK_TYPE_PATTERN.test(type) && writableMounts.has(path));
    return [{ mount: unescapeMountPath(path), isUnexpected }];
  });
}
