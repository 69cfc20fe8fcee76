import { listUnitActions, parseUnitStatus } from "~/lib/systemd/unit-status";

it.each([
  ["MemoryCurrent=4096", { memoryBytes: 4096 }],
  ["MemoryCurrent=[not set]", { memoryBytes: null }],
  ["MemoryCurrent=18446744073709551615", { memoryBytes: null }],
  ["MainPID=0", { mainPid: null }],
  ["Description=a=b", { description: "a=b" }],
  ["Result=success\nExecMainStatus=15", { failure: null }],
  ["Result=exit-code\nExecMainCode=1\nExecMainStatus=203", { failure: "exit-code (status=203)" }],
  ["Result=oom-kill\nExecMainCode=2\nExecMainStatus=9", { failure: "oom-kill (signal=9)" }],
  ["ActiveState=activating\nSubState=auto-restart", { state: "restarting" }],
  ["InactiveEnterTimestamp=n/a", { stateAgeMs: null }],
  [
    "CurrentTime=90\nActiveState=active\nActiveEnterTimestamp=Thu 1970-01-01 00:01:00 UTC",
    { stateAgeMs: 30_000 },
  ],
])("parses %j", (output, expected) => {
  expect(parseUnitStatus(output)).toMatchObject(expected);
});

it.each([
  ["ActiveState=failed\nCanReload=yes", ["start"]],
  ["ActiveState=inactive\nCanStart=no", []],
  ["ActiveState=active\nCanReload=no", ["restart", "stop"]],
  ["ActiveState=active\nCanReload=yes", ["reload", "restart", "stop"]],
])("offers the actions of %j", (output, actions) => {
  expect(listUnitActions(parseUnitStatus(`CanStart=yes\nCanStop=yes\n${output}`))).toEqual(actions);
});
