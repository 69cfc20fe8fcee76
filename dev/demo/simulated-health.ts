import type { HostProfile } from "./host-profiles";

/** Each file's share of the used space of a disk. */
const ROOT_DISK_SHARES = {
  "var/lib/postgresql/17/main/base/16384": 0.44,
  "var/lib/postgresql/17/main/pg_wal/000000010000004A": 0.14,
  "var/backups/shop.dump": 0.21,
  "var/backups/shop-monday.dump.zst": 0.06,
  "var/log/syslog": 0.04,
  "home/exports/orders.csv": 0.06,
  "usr/lib/modules.tar": 0.025,
  "opt/tools.tar": 0.015,
  "swap.img": 0.01,
};
const DATA_DISK_SHARES = { "overlay2/layers.tar": 0.7, "volumes/uploads/media.tar": 0.3 };

function buildFilesystem({ disks }: HostProfile): Record<string, string> {
  return Object.fromEntries(
    disks.flatMap(({ mount, totalGB, usedPct }) =>
      Object.entries(mount === "/" ? ROOT_DISK_SHARES : DATA_DISK_SHARES).map(([path, share]) => [
        `filesystem${mount}/${path}`,
        `${Math.round((share * totalGB * 1024 ** 2 * usedPct) / 100)}\n`,
      ])
    )
  );
}

/** Returns the files that the health script and the `du` stand-in read, by path. */
export function buildHealthFiles(profile: HostProfile): Record<string, string> {
  const { ioPressurePct = 0, rebootPackage } = profile;
  return {
    ...buildFilesystem(profile),
    "proc/sys/kernel/random/boot_id": "5d1c7e0a-3b52-4c8e-9f41-0a6de2b7c913\n",
    "proc/pressure/io": `some avg10=0.00 avg60=${ioPressurePct} avg300=${ioPressurePct} total=0\n`,
    "run/systemd/system/demo.service": "",
    ...(rebootPackage && {
      "run/reboot-required": "",
      "run/reboot-required.pkgs": `${rebootPackage}\n`,
    }),
  };
}
