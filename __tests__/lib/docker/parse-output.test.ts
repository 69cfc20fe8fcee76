import { parseDockerError } from "~/lib/docker/docker-errors";
import { parseImageNames } from "~/lib/docker/images";
import { parseContainers } from "~/lib/docker/parse-containers";
import { parseInspections } from "~/lib/docker/parse-inspection";
import { parseStats } from "~/lib/docker/parse-stats";
import { buildPsOutput, readCapture, readInspectCapture } from "~/test/fixtures/docker-output";

describe("parseContainers", () => {
  it.each(["ps-20", "ps-28"])("parses Docker's %s output", (captureName) => {
    expect(parseContainers(readCapture(`docker/${captureName}.stdout`))).toMatchObject([
      { id: "c24d232764be", name: "paused", state: "paused" },
      { name: "created", state: "created" },
      { name: "restarting", state: "restarting", exitCode: 3 },
      { name: "oom", state: "exited", exitCode: 137 },
      { name: "shop-api-1", composeProject: "shop" },
      { name: "unhealthy", health: "unhealthy" },
      { name: "healthy", health: "healthy" },
      { name: "web", image: "nginx:1.25", state: "running", composeProject: null },
    ]);
  });

  it("parses Podman's output", () => {
    expect(parseContainers(readCapture("podman/ps.stdout"))).toMatchObject([
      { id: "61863f64e586", name: "web", state: "running" },
      { name: "healthy", health: "healthy", composeProject: "shop" },
      { name: "oom", state: "exited", exitCode: 137 },
      { name: "created", state: "created" },
    ]);
  });

  it.each([
    ["Up 3 days (Paused)", { state: "paused" }],
    [
      "Up About an hour (health: starting)",
      { state: "running", health: "starting", timeInState: { count: 1, unit: "hour" } },
    ],
    [
      "Exited (2) 3 weeks ago",
      { state: "exited", exitCode: 2, timeInState: { count: 3, unit: "week" } },
    ],
    ["Restarting (1) 2 seconds ago", { state: "restarting" }],
    ["Created", { state: "created", timeInState: null }],
  ])("parses the status %j of a row without a State", (Status, expectedContainer) => {
    expect(parseContainers(buildPsOutput([{ State: undefined, Status }]))).toMatchObject([
      expectedContainer,
    ]);
  });

  it.each(["", "[]\n"])("returns no containers for %j", (psOutput) => {
    expect(parseContainers(psOutput)).toEqual([]);
  });

  it.each(['{"ID":"aa11","Na', "CONTAINER ID  IMAGE", buildPsOutput([{ ID: "--all" }])])(
    "refuses %j",
    (psOutput) => {
      expect(() => parseContainers(psOutput)).toThrow("unexpected format");
    }
  );
});

describe("parseStats", () => {
  it.each([
    [
      "docker/stats-28",
      "e2de455f4205",
      { memUsage: [495_616, 25_275_882_537], networkIo: [1750, 706] },
    ],
    ["docker/stats-all-28", "4650269690d8", { cpuPct: 0, memUsage: null }],
    ["podman/stats", "61863f64e586", { memUsage: [2_339_000, 25_270_000_000] }],
  ])("parses %s", (captureName, id, expectedStats) => {
    expect(parseStats(readCapture(`${captureName}.stdout`)).get(id)).toMatchObject(expectedStats);
  });

  it.each([
    ['"CPUPerc":"--","MemUsage":"-- / --"', null],
    ['"CPUPerc":"180.50%","MemUsage":"0B / 0B"', 180.5],
  ])("reports unknown memory for %s", (fields, cpuPct) => {
    expect(parseStats(`{"ID":"aa11",${fields}}`).get("aa11")).toMatchObject({
      cpuPct,
      memUsage: null,
    });
  });
});

it("lists a port that is published on IPv4 and IPv6 once", () => {
  expect(parseInspections(readInspectCapture("web"))[0].ports).toEqual([
    { containerPort: "80/tcp", hostEndpoints: ["8080"] },
  ]);
});

it.each([
  [readCapture("docker/images-28.stdout"), ["nginx:1.25"]],
  [readCapture("podman/images.stdout"), ["localhost/nginx:1.25"]],
  ['{"Repository":"<none>","Tag":"<none>"}', []],
])("lists the tagged images of output %#", (imagesOutput, expectedNames) => {
  expect(parseImageNames(imagesOutput)).toEqual(expectedNames);
});

describe("parseDockerError", () => {
  it.each([
    ["docker/error-permission-28", "dockerPermissionDenied"],
    ["docker/error-daemon-stopped-28", "dockerDaemonStopped"],
    ["docker/error-name-conflict-28", "containerNameInUse"],
    ["docker/error-port-conflict-28", "containerPortInUse"],
    ["docker/error-no-container-28", "containerNotFound"],
    ["docker/error-no-image-28", "imageNotFound"],
    ["docker/error-rm-running-28", "containerStillRunning"],
    ["podman/error-rm-running", "containerStillRunning"],
  ])("explains %s as %s", (captureName, expectedCode) => {
    expect(parseDockerError(readCapture(`${captureName}.stderr`)).code).toBe(expectedCode);
  });

  it.each([
    ["permission denied while trying to connect to the docker API", "dockerPermissionDenied"],
    ["exec /start.sh: permission denied", "dockerFailed"],
    ["docker: command not found", "dockerMissing"],
  ])("explains %j as %s", (stderr, expectedCode) => {
    expect(parseDockerError(stderr).code).toBe(expectedCode);
  });
});
