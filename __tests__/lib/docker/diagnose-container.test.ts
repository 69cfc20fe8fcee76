import { diagnoseContainer } from "~/lib/docker/diagnose-container";
import { parseInspections } from "~/lib/docker/parse-inspection";
import { readCapture } from "~/test/fixtures/docker-output";

it.each([
  ["docker", [undefined, undefined, "unhealthy", "memoryLimit", undefined]],
  // Podman does not set OOMKilled for its out-of-memory kill.
  ["podman", [undefined, undefined, "killed"]],
])("explains the containers of %s", (cliName, expectedReasons) => {
  const inspections = parseInspections(readCapture(`${cliName}/inspect.stdout`));

  expect(inspections.map((inspection) => diagnoseContainer(inspection, 0)?.reason)).toEqual(
    expectedReasons
  );
});

it.each([
  [{ exitCode: 0 }, "finished"],
  [{ exitCode: 1 }, "failed"],
  [{ exitCode: 126 }, "notExecutable"],
  [{ exitCode: 127 }, "commandNotFound"],
  [{ exitCode: 139 }, "crashed"],
  [{ exitCode: 143 }, "stopped"],
  [{ exitCode: 137, isOomKilled: true }, "hostMemory"],
  [{ exitCode: 0, isOomKilled: true }, "finished"],
  [{ state: "restarting", exitCode: 3 }, "restartLoop"],
  [{ state: "running", restartCount: 5, startedAt: 99_000 }, "recentRestarts"],
  [{ state: "running", restartCount: 5, startedAt: 1_000 }, undefined],
  [{ state: "created", startError: "port is already allocated" }, "startFailed"],
  [{ state: "created" }, undefined],
])("explains %j as %s", (fields, expectedReason) => {
  expect(diagnoseContainer({ state: "exited", ...fields }, 100_000)?.reason).toBe(expectedReason);
});
