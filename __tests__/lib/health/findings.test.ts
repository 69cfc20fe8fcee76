import { listFindings } from "~/lib/health/findings";
import { parseHealthSnapshot } from "~/lib/health/health-snapshot";
import { buildHealthOutput, buildUnitTable } from "~/test/fixtures/health-output";

function findProblems({
  sections,
  stdout = buildHealthOutput(sections),
  events,
  diskPct = 40,
  stealPcts = [0],
}) {
  const disks = [{ mount: "/", usedPct: diskPct }];
  const samples = stealPcts.map((stealPct, index) => ({ at: 5000 * index, stealPct, disks }));
  const sinceLastVisit = { hasRebooted: false, oomKillCount: 0, ...events };
  const report = { ...parseHealthSnapshot(stdout), sinceLastVisit };
  return listFindings({ report, samples, latestSample: samples.at(-1) });
}

function buildPressure(avg60, avg300) {
  return `some avg10=99.00 avg60=${avg60} avg300=${avg300} total=1\nfull avg10=0.00 avg60=0.00 avg300=0.00 total=0`;
}

it.each([
  [{ kind: "diskFull", mount: "/", usedPct: 90 }, { diskPct: 90 }],
  [
    { kind: "inodesFull", mount: "/", usedPct: 97 },
    { sections: { inodes: "/dev/vda1 1000 970 30 97% /" } },
  ],
  [
    { kind: "readOnly", mount: "/mnt/a b" },
    { sections: { mounts: "/dev/vdb /mnt/a\\040b xfs ro 0 0", writablePaths: "/mnt/a\\040b/" } },
  ],
  [
    { kind: "readOnly", mount: "/srv" },
    { sections: { mounts: "/dev/vdb /srv ext4 rw,emergency_ro 0 0" } },
  ],
  [{ kind: "oomKills", count: 2 }, { events: { oomKillCount: 2 } }],
  [{ kind: "cpuPressure", timePct: 40 }, { sections: { cpuPressure: buildPressure(70, 40) } }],
  [
    { kind: "memoryPressure", timePct: 10 },
    { sections: { memoryPressure: buildPressure(10, 12) } },
  ],
  [{ kind: "ioPressure", timePct: 25.5 }, { sections: { ioPressure: buildPressure(30, 25.5) } }],
  [{ kind: "steal", timePct: 12 }, { stealPcts: [null, 30, 12, 9] }],
  [
    { kind: "failedUnits", unitNames: ["srv.mount"] },
    { sections: { failedUnits: buildUnitTable([["srv.mount", "failed", "failed", "/srv"]]) } },
  ],
  [{ kind: "rebooted", uptimeSec: 7200 }, { events: { hasRebooted: true } }],
  [
    { kind: "rebootRequired", packageNames: ["dbus", "libc6"] },
    { sections: { rebootRequired: "/run/reboot-required", rebootPackages: "dbus\nlibc6" } },
  ],
])("raises %j", (finding, input) => {
  expect(findProblems(input)).toEqual([finding]);
});

it.each([
  ["a host that lacks every source", { stdout: "", stealPcts: [null, null, null] }],
  ["a disk at 89%", { diskPct: 89 }],
  [
    "a full read-only image",
    {
      diskPct: 100,
      sections: { mounts: "/dev/root / squashfs ro 0 0", inodes: "/dev/root 9 9 0 100% /" },
    },
  ],
  ["inodes at 89%", { sections: { inodes: "/dev/vda1 1000 890 110 89% /" } }],
  ["a filesystem without an inode limit", { sections: { inodes: "/dev/vda1 0 0 0 - /" } }],
  [
    "the inodes of a network share",
    { sections: { inodes: "nas:/export 1000 1000 0 100% /mnt/nas" } },
  ],
  [
    "a writable mount with errors=remount-ro",
    { sections: { mounts: "/dev/vda1 / ext4 rw,errors=remount-ro 0 0" } },
  ],
  [
    "a mount that is configured as read-only",
    { sections: { mounts: "/dev/vda2 /boot ext4 ro 0 0" } },
  ],
  [
    "a read-only mount below a writable one",
    { sections: { mounts: "/dev/vda1 / ext4 ro 0 0\noverlay / overlay rw 0 0" } },
  ],
  ["out-of-memory kills before the last visit", { sections: { oomKills: "oom_kill 9" } }],
  ["a short spike of CPU pressure", { sections: { cpuPressure: buildPressure(90, 39) } }],
  ["memory pressure that has ended", { sections: { memoryPressure: buildPressure(2, 40) } }],
  ["moderate I/O pressure", { sections: { ioPressure: buildPressure(24, 24) } }],
  ["one spike of steal", { stealPcts: [1, 80, 2] }],
  ["too few samples of steal", { stealPcts: [null, 50, 50] }],
  [
    "an empty table of failed units",
    { sections: { failedUnits: `${buildUnitTable([])}\n\n0 loaded units listed.` } },
  ],
  ["a short uptime without a reboot since the last visit", { sections: { uptime: "30.00 0.00" } }],
  ["a package list without the reboot marker", { sections: { rebootPackages: "libc6" } }],
])("raises nothing for %s", (_name, input) => {
  expect(findProblems(input)).toEqual([]);
});
