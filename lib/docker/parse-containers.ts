import { z } from "zod";
import {
  type Container,
  containerIdSchema,
  parseContainerState,
  type RoundedDuration,
} from "./container";
import { parseRecords } from "./parse-records";

const DURATION_UNITS = ["second", "minute", "hour", "day", "week", "month", "year"] as const;

const commonFields = {
  Names: z.union([z.string(), z.array(z.string())]),
  Image: z.string(),
  State: z.string().optional(),
  Status: z.string(),
  Labels: z.union([z.string(), z.record(z.string(), z.string())]).nullish(),
};

const rowSchema = z.union([
  z.object({ ID: containerIdSchema, ...commonFields }),
  z.object({ Id: containerIdSchema, ...commonFields }),
]);

type Row = z.output<typeof rowSchema>;

/** A legacy link adds names of the form "other/alias". */
function getName({ Names }: Row): string {
  const names = typeof Names === "string" ? Names.split(",") : Names;
  return names.find((name) => !name.includes("/")) ?? names.join(",");
}

/** Docker joins the labels as "key=value,key=value". */
function getLabel({ Labels }: Row, key: string): string | undefined {
  if (typeof Labels !== "string") return Labels?.[key];
  return Labels.split(",")
    .find((label) => label.startsWith(`${key}=`))
    ?.slice(key.length + 1);
}

/** Docker 19.03 prints no `State`. */
function getStateName({ State, Status }: Row): string {
  return State ?? (Status.includes("(Paused)") ? "paused" : Status.replace(/ .*/, ""));
}

function parseHealth(status: string): Container["health"] {
  if (status.includes("(unhealthy)")) return "unhealthy";
  if (status.includes("(healthy)")) return "healthy";
  return status.includes("starting)") ? "starting" : null;
}

/** "About an hour" and "Less than a second" have no number, and count as one unit. */
function parseDuration(status: string): RoundedDuration | null {
  const unit = DURATION_UNITS.find((name) => status.includes(` ${name}`));
  return unit ? { unit, count: Number(/ (\d+) [a-z]/.exec(status)?.[1] ?? 1) } : null;
}

/** Parses the output of `docker ps`, which lists the newest container first. */
export function parseContainers(psOutput: string): Container[] {
  return parseRecords(psOutput, rowSchema).map((row) => {
    const exitCode = /\((-?\d+)\)/.exec(row.Status)?.[1];
    return {
      id: "ID" in row ? row.ID : row.Id,
      name: getName(row),
      image: row.Image,
      state: parseContainerState(getStateName(row)),
      status: row.Status,
      health: parseHealth(row.Status),
      exitCode: exitCode === undefined ? null : Number(exitCode),
      timeInState: parseDuration(row.Status),
      composeProject: getLabel(row, "com.docker.compose.project") || null,
      isOneOff: getLabel(row, "com.docker.compose.oneoff") === "True",
    };
  });
}
