import type { TFunction } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import CircleX from "lucide-react-native/icons/circle-x";
import Cpu from "lucide-react-native/icons/cpu";
import Files from "lucide-react-native/icons/files";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Hourglass from "lucide-react-native/icons/hourglass";
import MemoryStick from "lucide-react-native/icons/memory-stick";
import PenOff from "lucide-react-native/icons/pen-off";
import Power from "lucide-react-native/icons/power";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { BYTES_PER_GIGABYTE } from "~/lib/byte-units";
import type { Finding } from "~/lib/health/findings";
import { getDiskUsageRoute, getProcessesRoute, getUnitRoute } from "~/lib/health/routes";
import type { Formatters } from "~/lib/i18n/create-formatters";
import { formatUnitName } from "~/lib/systemd/unit";
import { joinNames } from "~/lib/text/join-names";
import type { ColorName } from "~/lib/theme";
import type en from "~/locales/en.json";

const MAX_NAME_COUNT = 3;

export const FINDING_APPEARANCES: Record<Finding["kind"], { icon: LucideIcon; color: ColorName }> =
  {
    readOnly: { icon: PenOff, color: "destructive" },
    diskFull: { icon: HardDrive, color: "destructive" },
    inodesFull: { icon: Files, color: "destructive" },
    oomKills: { icon: MemoryStick, color: "destructive" },
    failedUnits: { icon: CircleX, color: "destructive" },
    memoryPressure: { icon: MemoryStick, color: "warning" },
    ioPressure: { icon: Hourglass, color: "warning" },
    cpuPressure: { icon: Cpu, color: "warning" },
    steal: { icon: Cpu, color: "warning" },
    rebooted: { icon: Power, color: "primary" },
    rebootRequired: { icon: RotateCw, color: "primary" },
  };

interface NextStep {
  name: keyof typeof en.health.steps;
  /** Absent for advice that no screen of the app follows up. */
  route?: string;
}

export function describeFinding(finding: Finding, t: TFunction, formatters: Formatters): string {
  const { formatAge, formatByteRatio, formatPercent } = formatters;

  switch (finding.kind) {
    case "readOnly":
      return t("health.findings.readOnly", { mount: finding.mount });
    case "diskFull":
      return t("health.findings.diskFull", {
        mount: finding.mount,
        percent: formatPercent(finding.usedPct),
        usage: formatByteRatio(
          finding.usedGB * BYTES_PER_GIGABYTE,
          finding.totalGB * BYTES_PER_GIGABYTE
        ),
      });
    case "inodesFull":
      return t("health.findings.inodesFull", {
        mount: finding.mount,
        percent: formatPercent(finding.usedPct),
      });
    case "oomKills":
      return t("health.findings.oomKills", { count: finding.count });
    case "failedUnits":
      return t("health.findings.failedUnits", {
        count: finding.unitNames.length,
        names: joinNames(finding.unitNames.map(formatUnitName), MAX_NAME_COUNT),
      });
    case "rebooted":
      return t("health.findings.rebooted", { age: formatAge(finding.uptimeSec * 1000) });
    case "rebootRequired":
      return finding.packageNames.length > 0
        ? t("health.findings.rebootRequiredBy", {
            names: joinNames(finding.packageNames, MAX_NAME_COUNT),
          })
        : t("health.findings.rebootRequired");
    default:
      return t(`health.findings.${finding.kind}`, { percent: formatPercent(finding.timePct) });
  }
}

export function getNextStep(finding: Finding, serverId: string, hasSystemd: boolean): NextStep {
  switch (finding.kind) {
    case "diskFull":
    case "inodesFull":
      return { name: "diskUsage", route: getDiskUsageRoute(serverId, finding.mount) };
    case "oomKills":
    case "memoryPressure":
      return { name: "memory", route: getProcessesRoute(serverId, "memory") };
    case "cpuPressure":
    case "ioPressure":
      return { name: "processes", route: getProcessesRoute(serverId) };
    case "failedUnits": {
      const { unitNames } = finding;
      return {
        name: "failedUnits",
        route: getUnitRoute(serverId, unitNames.length === 1 ? unitNames[0] : undefined),
      };
    }
    case "rebooted":
      return {
        name: "rebooted",
        route: hasSystemd ? getUnitRoute(serverId) : getProcessesRoute(serverId),
      };
    default:
      return { name: finding.kind };
  }
}
