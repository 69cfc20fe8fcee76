import { z } from "zod";
import { matchesQuery } from "~/lib/text/match-query";
import { parseRecords } from "./parse-records";

const MAX_SUGGESTION_COUNT = 12;

const imageNamesSchema = z.union([
  z
    .object({ Repository: z.string(), Tag: z.string() })
    .transform(({ Repository, Tag }) => [`${Repository}:${Tag}`]),
  z.object({ Names: z.array(z.string()).nullish() }).transform(({ Names }) => Names ?? []),
]);

/** Returns the sorted names of the tagged images in the output of `docker images`. */
export function parseImageNames(imagesOutput: string): string[] {
  const names = parseRecords(imagesOutput, imageNamesSchema).flat();
  return [...new Set(names.filter((name) => !name.includes("<none>")))].sort();
}

export function suggestImages(imageNames: string[], query: string): string[] {
  return imageNames.filter((name) => matchesQuery(query, [name])).slice(0, MAX_SUGGESTION_COUNT);
}
