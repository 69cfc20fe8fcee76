import { getUnitState, type UnitAction } from "./unit";

/** The values of `ExecMainCode` for which `ExecMainStatus` is a signal: CLD_KILLED and CLD_DUMPED. */
const SIGNAL_CODES = ["2", "3"];

export const STATUS_PROPERTIES = [
  "ActiveEnterTimestamp",
  "ActiveState",
  "CanReload",
  "CanStart",
  "CanStop",
  "Description",
  "ExecMainCode",
  "ExecMainStatus",
  "FragmentPath",
  "InactiveEnterTimestamp",
  "MainPID",
  "MemoryCurrent",
  "NRestarts",
  "Result",
  "SubState",
  "UnitFileState",
] as const;

type Properties = Partial<Record<(typeof STATUS_PROPERTIES)[number] | "CurrentTime", string>>;

export type UnitStatus = ReturnType<typeof parseUnitStatus>;

/** An unknown value is absent, 0, `[not set]` or, in old versions, 2^64 - 1. */
function parsePositiveInteger(text: string | undefined): number | null {
  const value = Number(text);
  return Number.isSafeInteger(value) && value > 0 ? value : null;
}

/** `timestamp` has the form `Fri 2027-01-08 22:49:08 UTC`. Both times are from the server's clock. */
function calculateAgeMs(timestamp = "", currentTimeSec = ""): number | null {
  const [, date, time] = /(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d) UTC/.exec(timestamp) ?? [];
  return date ? Number(currentTimeSec) * 1000 - Date.parse(`${date}T${time}Z`) : null;
}

/** Returns systemd's own terms, such as `exit-code (status=1)`, or null after a success. */
function formatFailure({ Result, ExecMainCode = "", ExecMainStatus }: Properties): string | null {
  if (!Result || Result === "success") return null;
  if (!parsePositiveInteger(ExecMainStatus)) return Result;
  return `${Result} (${SIGNAL_CODES.includes(ExecMainCode) ? "signal" : "status"}=${ExecMainStatus})`;
}

/** Parses `systemctl show`, which omits each property that its version or the unit's type lacks. */
export function parseUnitStatus(output: string) {
  const properties: Properties = Object.fromEntries(
    [...output.matchAll(/^(\w+)=(.*)$/gm)].map(([, name, value]) => [name, value])
  );
  const { ActiveState = "inactive", SubState = "dead" } = properties;
  const state = getUnitState(ActiveState, SubState);
  const isActive = state === "running" || state === "finished";
  const changedAt = isActive ? properties.ActiveEnterTimestamp : properties.InactiveEnterTimestamp;

  return {
    state,
    stateDetail: ActiveState === SubState ? ActiveState : `${ActiveState} (${SubState})`,
    stateAgeMs: calculateAgeMs(changedAt, properties.CurrentTime),
    description: properties.Description ?? "",
    failure: formatFailure(properties),
    unitFileState: properties.UnitFileState || null,
    unitFilePath: properties.FragmentPath || null,
    mainPid: parsePositiveInteger(properties.MainPID),
    memoryBytes: parsePositiveInteger(properties.MemoryCurrent),
    restartCount: parsePositiveInteger(properties.NRestarts),
    canStart: properties.CanStart === "yes",
    canStop: properties.CanStop === "yes",
    canReload: properties.CanReload === "yes" && isActive,
  };
}

export function listUnitActions({ state, canStart, canStop, canReload }: UnitStatus): UnitAction[] {
  if (state === "failed" || state === "stopped") return canStart ? ["start"] : [];

  const isAvailable = { reload: canReload, restart: canStart && canStop, stop: canStop };
  return (["reload", "restart", "stop"] as const).filter((action) => isAvailable[action]);
}
