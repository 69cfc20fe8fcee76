import { buildSectionedScript } from "~/lib/ssh/script-sections";

/** `read` and `echo` are shell builtins, so `print_line` starts no process. */
const PREAMBLE = `exec 2>/dev/null
print_line() { read -r line <"$1" && echo "$line"; }`;

/** Only CPU sensors are read: reading a disk's sensor can wake the disk. */
const TEMPERATURE_COMMAND = `for sensor in /sys/class/hwmon/hwmon*; do
  read -r name <"$sensor/name" || continue
  case $name in coretemp|k10temp|zenpower|cpu*|soc*) print_line "$sensor/temp1_input";; esac
done
print_line /sys/class/thermal/thermal_zone0/temp`;

const SYSTEM_SECTIONS = {
  os: "grep ^PRETTY_NAME= /etc/os-release",
  kernel: "uname -sr",
};

const COUNTER_SECTIONS = {
  cpu: "grep ^cpu /proc/stat",
  memory: "grep -E '^(Mem|Swap[TF]|Buffers|Cached)' /proc/meminfo",
  load: "print_line /proc/loadavg",
  network: "grep -vE '^ *veth|[|]' /proc/net/dev",
  uptime: "print_line /proc/uptime",
  devices: "echo /sys/class/net/*/device /sys/class/net/*/upper_*/device",
  temperature: TEMPERATURE_COMMAND,
};

/** The last section. Its header marks the counters as complete, even when `df` then hangs. */
export const DISKS_SECTION = "disks";

interface PollScriptOptions {
  includesSystemInfo: boolean;
  includesDisks: boolean;
}

export function buildPollScript({ includesSystemInfo, includesDisks }: PollScriptOptions): string {
  const script = buildSectionedScript({
    ...(includesSystemInfo && SYSTEM_SECTIONS),
    ...COUNTER_SECTIONS,
    [DISKS_SECTION]: includesDisks ? "df -P -k" : ":",
  });
  return `${PREAMBLE}\n${script}`;
}
