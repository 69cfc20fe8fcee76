import { z } from "zod";
import { AppError } from "~/lib/errors/app-error";
import { parseJson } from "~/lib/text/parse-json";

const MAX_EXCERPT_LENGTH = 500;

function splitRecords(stdout: string): unknown {
  const arrayIndex = stdout.search(/^\[/m);
  if (arrayIndex !== -1) return parseJson(stdout.slice(arrayIndex));

  return stdout
    .split("\n")
    .filter((line) => line.trim() !== "")
    .map(parseJson);
}

/** Parses one JSON object on each line (Docker) or one JSON array (Podman, and `inspect`). */
export function parseRecords<Schema extends z.ZodType>(
  stdout: string,
  recordSchema: Schema
): z.output<Schema>[] {
  const result = z.array(recordSchema).safeParse(splitRecords(stdout));
  if (result.success) return result.data;

  const excerpt = stdout.slice(0, MAX_EXCERPT_LENGTH);
  throw new AppError("dockerFailed", `the output has an unexpected format: ${excerpt}`);
}
