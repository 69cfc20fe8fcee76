import { AppError } from "~/lib/errors/app-error";
import type { Server } from "./server";

const MAX_LISTED_NAME_COUNT = 8;

/** Returns the error for a deletion that `dependentServers` block. Its message names them. */
export function createInUseError(
  code: "keyInUse" | "jumpHostInUse",
  dependentServers: Server[]
): AppError {
  const names = dependentServers.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const unlistedCount = dependentServers.length - names.length;
  if (unlistedCount > 0) names.push(`+${unlistedCount}`);

  return new AppError(code, `${dependentServers.length} servers depend on the item`, {
    values: { names: names.join(", ") },
  });
}
