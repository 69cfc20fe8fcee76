export interface HostProfile {
  osName: string;
  coreCount: number;
  /** The usage varies around this mean. */
  cpuPct: number;
  memTotalMB: number;
  memPct: number;
  rxBps: number;
  txBps: number;
  uptimeDays: number;
  temperatureC?: number;
  ioPressurePct?: number;
  /** The package whose update requires a reboot. */
  rebootPackage?: string;
  disks: { source: string; mount: string; totalGB: number; usedPct: number }[];
}

export interface DemoHost {
  name: string;
  username: string;
  tags: string[];
  /** A host without a profile is this computer, unmodified. */
  profile?: HostProfile;
  isDown?: boolean;
}

export const DEMO_HOSTS: DemoHost[] = [
  {
    name: "web-01",
    username: "deploy",
    tags: ["production"],
    profile: {
      osName: "Ubuntu 24.04 LTS",
      coreCount: 4,
      cpuPct: 34,
      memTotalMB: 8192,
      memPct: 58,
      rxBps: 4_400_000,
      txBps: 880_000,
      uptimeDays: 41,
      disks: [
        { source: "/dev/vda1", mount: "/", totalGB: 80, usedPct: 41 },
        { source: "/dev/vdb1", mount: "/var/lib/docker", totalGB: 200, usedPct: 62 },
      ],
    },
  },
  {
    name: "db-primary",
    username: "admin",
    tags: ["production"],
    profile: {
      osName: "Debian GNU/Linux 12",
      coreCount: 16,
      cpuPct: 78,
      memTotalMB: 65_536,
      memPct: 71,
      rxBps: 1_150_000,
      txBps: 6_700_000,
      uptimeDays: 112,
      ioPressurePct: 38,
      rebootPackage: "linux-image-amd64",
      disks: [{ source: "/dev/sda2", mount: "/", totalGB: 500, usedPct: 93 }],
    },
  },
  {
    name: "pi-hole",
    username: "pi",
    tags: ["home lab"],
    profile: {
      osName: "Raspberry Pi OS",
      coreCount: 4,
      cpuPct: 9,
      memTotalMB: 2048,
      memPct: 31,
      rxBps: 12_000,
      txBps: 9_000,
      uptimeDays: 6,
      temperatureC: 47,
      disks: [{ source: "/dev/root", mount: "/", totalGB: 29, usedPct: 18 }],
    },
  },
  { name: "workstation", username: "developer", tags: ["home lab"] },
  { name: "web-02", username: "deploy", tags: ["production"], isDown: true },
];
