import { AppError } from "~/lib/errors/app-error";
import { joinNames } from "~/lib/text/join-names";
import type { Server } from "./server";

const MAX_LISTED_NAME_COUNT = 8;

/** Returns the error for a deletion that `dependentServers` block. Its message names them. */
export function createInUseError(
  code: "keyInUse" | "jumpHostInUse",
  dependentServers: Server[]
): AppError {
  const names = dependentServers.map(({ name }) => name);
  return new AppError(code, `${dependentServers.length} servers depend on the item`, {
    values: { names: joinNames(names, MAX_LISTED_NAME_COUNT) },
  });
}
