import { describeFinding, getNextStep } from "~/components/overview/describe-finding";
import { createFormatters } from "~/lib/i18n/create-formatters";
import { createI18n } from "~/lib/i18n/create-i18n";

const i18n = createI18n("en");

it.each([
  [
    "93% full (93 of 100 GB)",
    { kind: "diskFull", mount: "/", usedPct: 93, usedGB: 93, totalGB: 100 },
  ],
  ["a, b, c, +1", { kind: "failedUnits", unitNames: ["a.service", "b", "c", "d"] }],
  ["2 h ago", { kind: "rebooted", uptimeSec: 7200 }],
  ["libc6", { kind: "rebootRequired", packageNames: ["libc6"] }],
  ["38%", { kind: "ioPressure", timePct: 38.2 }],
])("names the evidence %j", (expected, finding) => {
  expect(describeFinding(finding, i18n.t, createFormatters(i18n))).toContain(expected);
});

it.each([
  [{ kind: "diskFull", mount: "/" }, "/servers/web/disk-usage?hexPath=2f&usesSudo=false"],
  [{ kind: "oomKills" }, "/servers/web/processes?order=memory"],
  [{ kind: "cpuPressure" }, "/servers/web/processes?order=cpu"],
  [{ kind: "failedUnits", unitNames: ["a.service"] }, "/servers/web/units/a.service"],
  [{ kind: "failedUnits", unitNames: ["a.service", "b.service"] }, "/servers/web/units"],
  [{ kind: "steal" }, undefined],
])("leads from %j to %s", (finding, expectedRoute) => {
  expect(getNextStep(finding, "web", true).route).toBe(expectedRoute);
});
