import { z } from "zod";
import { portField, reportAs } from "~/lib/validation/fields";
import { buildDockerCommand } from "./docker-commands";

export const RESTART_POLICIES = ["no", "always", "unless-stopped", "on-failure"] as const;
/** The limit of each of `ports`, `env` and `volumes`. */
export const MAX_MAPPING_COUNT = 50;

const MAX_NAME_LENGTH = 512;
const MAX_VALUE_LENGTH = 32_768;

function createPatternField(pattern: RegExp, validationKey: Parameters<typeof reportAs>[0]) {
  return z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, reportAs("tooLong"))
    .regex(pattern, reportAs(validationKey));
}

/** A list of rows in which no two rows have the same value of `uniqueField`. */
function createMappingList<Row extends z.ZodObject>(
  rowSchema: Row,
  uniqueField: keyof z.output<Row>
) {
  return z.array(rowSchema).superRefine((rows, context) => {
    const values = rows.map((row) => row[uniqueField]);
    values.forEach((value, index) => {
      if (values.indexOf(value) === index) return;
      const message = reportAs("repeatedValue").error;
      context.addIssue({ code: "custom", path: [index, uniqueField], message });
    });
  });
}

export const containerDraftSchema = z.object({
  image: createPatternField(/^[A-Za-z0-9][\w.:/@-]*$/, "imageName"),
  name: createPatternField(/^([A-Za-z0-9][\w.-]+)?$/, "containerName").transform(
    (name) => name || null
  ),
  ports: createMappingList(
    z.object({ host: portField, container: portField, isLoopbackOnly: z.boolean() }),
    "host"
  ),
  env: createMappingList(
    z.object({
      key: createPatternField(/^[A-Za-z_][A-Za-z0-9_]*$/, "envKey"),
      value: z
        .string()
        .max(MAX_VALUE_LENGTH, reportAs("tooLong"))
        .refine((value) => !value.includes("\0"), reportAs("envValue")),
    }),
    "key"
  ),
  volumes: createMappingList(
    z.object({
      // A colon separates the parts of `-v`, so only the `:ro` suffix may contain one.
      host: createPatternField(/^(\/[^:\0]*|[A-Za-z0-9][\w.-]+)$/, "volumeSource"),
      container: createPatternField(/^\/[^:\0]+(:ro)?$/, "volumeTarget"),
    }),
    "container"
  ),
  restart: z.enum(RESTART_POLICIES),
  startNow: z.boolean(),
});

export type ContainerDraftInput = z.input<typeof containerDraftSchema>;
export type ContainerDraft = z.output<typeof containerDraftSchema>;

export const EMPTY_CONTAINER_DRAFT: ContainerDraftInput = {
  image: "",
  name: "",
  ports: [],
  env: [],
  volumes: [],
  restart: "no",
  startNow: true,
};

function formatPortMapping({ host, container, isLoopbackOnly }: ContainerDraft["ports"][number]) {
  return `${isLoopbackOnly ? "127.0.0.1:" : ""}${host}:${container}`;
}

export function buildCreateCommand(draft: ContainerDraft): string {
  const createArguments = [
    ...(draft.startNow ? ["run", "-d"] : ["create"]),
    ...(draft.name ? ["--name", draft.name] : []),
    ...(draft.restart === "no" ? [] : ["--restart", draft.restart]),
    ...draft.ports.flatMap((port) => ["-p", formatPortMapping(port)]),
    ...draft.env.flatMap(({ key, value }) => ["-e", `${key}=${value}`]),
    ...draft.volumes.flatMap(({ host, container }) => ["-v", `${host}:${container}`]),
  ];
  return buildDockerCommand(createArguments, [draft.image]);
}
