import { z } from "zod";
import { AppError } from "~/lib/errors/app-error";
import { parseJson } from "~/lib/text/parse-json";

/** Version of every stored value. An increase needs a migration and a fixture in `test/fixtures`. */
const STORED_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export function serializeStoredValue(data: unknown): string {
  return JSON.stringify({ version: STORED_FORMAT_VERSION, data });
}

/** Throws `storageTooNew` or `storageUnreadable` when `text` is not a valid value of `schema`. */
export function parseStoredValue<T>(key: string, text: string, schema: z.ZodType<T>): T {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) throw new AppError("storageUnreadable", `${key} is not a versioned value`);

  const { version, data } = envelope.data;
  if (version > STORED_FORMAT_VERSION) {
    const message = `${key} has format version ${version}, expected ${STORED_FORMAT_VERSION}`;
    throw new AppError("storageTooNew", message);
  }

  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new AppError("storageUnreadable", `${key} is invalid: ${z.prettifyError(result.error)}`);
}
