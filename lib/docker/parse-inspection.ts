import { z } from "zod";
import { parseTimestamp } from "~/lib/logs/timestamps";
import { containerIdSchema, parseContainerState } from "./container";
import { parseRecords } from "./parse-records";

const WILDCARD_ADDRESSES = ["", "0.0.0.0", "::"];

const portMapSchema = z
  .record(z.string(), z.array(z.object({ HostIp: z.string(), HostPort: z.string() })).nullable())
  .nullish();

const healthSchema = z.object({
  Status: z.string(),
  Log: z.array(z.object({ Output: z.string() })).nullish(),
});

const inspectionSchema = z.object({
  Id: containerIdSchema,
  RestartCount: z.number(),
  State: z.object({
    Status: z.string(),
    OOMKilled: z.boolean(),
    ExitCode: z.number(),
    Error: z.string(),
    StartedAt: z.string(),
    FinishedAt: z.string(),
    Health: healthSchema.nullish(),
  }),
  Config: z.object({ Env: z.array(z.string()).nullish() }),
  HostConfig: z.object({
    Memory: z.number(),
    RestartPolicy: z.object({ Name: z.string(), MaximumRetryCount: z.number() }).nullish(),
    PortBindings: portMapSchema,
  }),
  Mounts: z
    .array(
      z.object({
        Type: z.string(),
        Name: z.string().optional(),
        Source: z.string(),
        Destination: z.string(),
        RW: z.boolean(),
      })
    )
    .nullish(),
  NetworkSettings: z.object({
    Ports: portMapSchema,
    Networks: z.record(z.string(), z.object({ IPAddress: z.string() })).nullish(),
  }),
});

type InspectionRecord = z.output<typeof inspectionSchema>;
export type Inspection = ReturnType<typeof buildInspection>;

/** Docker prints the year 1 for an event that has not occurred. */
function parseEventTime(timestamp: string): number | null {
  const time = parseTimestamp(timestamp);
  return time > 0 ? time : null;
}

function formatBinding({ HostIp, HostPort }: { HostIp: string; HostPort: string }): string {
  // The daemon assigns an empty port when the container starts.
  const port = HostPort || "*";
  if (WILDCARD_ADDRESSES.includes(HostIp)) return port;
  return HostIp.includes(":") ? `[${HostIp}]:${port}` : `${HostIp}:${port}`;
}

/** A stopped container has only its configured bindings. */
function listPorts({ HostConfig, NetworkSettings }: InspectionRecord) {
  return Object.entries({ ...HostConfig.PortBindings, ...NetworkSettings.Ports }).map(
    ([containerPort, bindings]) => ({
      containerPort,
      hostEndpoints: [...new Set(bindings?.map(formatBinding))],
    })
  );
}

function formatRestartPolicy({ HostConfig: { RestartPolicy } }: InspectionRecord): string {
  const name = RestartPolicy?.Name || "no";
  return RestartPolicy?.MaximumRetryCount ? `${name}:${RestartPolicy.MaximumRetryCount}` : name;
}

function parseVariable(assignment: string) {
  const [key = "", ...valueParts] = assignment.split("=");
  return { key, value: valueParts.join("=") };
}

function buildInspection(record: InspectionRecord) {
  const { State } = record;
  return {
    id: record.Id,
    state: parseContainerState(State.Status),
    exitCode: State.ExitCode,
    isOomKilled: State.OOMKilled,
    /** The daemon's reason when the container could not start. */
    startError: State.Error,
    startedAt: parseEventTime(State.StartedAt),
    finishedAt: parseEventTime(State.FinishedAt),
    restartCount: record.RestartCount,
    isUnhealthy: State.Health?.Status === "unhealthy",
    lastHealthOutput: State.Health?.Log?.at(-1)?.Output.trim() ?? "",
    memoryLimitBytes: record.HostConfig.Memory || null,
    restartPolicy: formatRestartPolicy(record),
    ports: listPorts(record),
    mounts: (record.Mounts ?? []).map((mount) => ({
      source: mount.Name || mount.Source || mount.Type,
      destination: mount.Destination,
      isReadOnly: !mount.RW,
    })),
    networks: Object.entries(record.NetworkSettings.Networks ?? {}).map(([name, network]) => ({
      name,
      address: network.IPAddress,
    })),
    env: (record.Config.Env ?? []).map(parseVariable),
  };
}

/** Parses the output of `docker inspect`. */
export function parseInspections(inspectOutput: string): Inspection[] {
  return parseRecords(inspectOutput, inspectionSchema).map(buildInspection);
}
