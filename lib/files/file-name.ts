import { z } from "zod";
import { encodeUtf8 } from "~/lib/text/utf8";
import { getValidationMessage, reportAs } from "~/lib/validation/fields";

const MAX_NAME_BYTES = 255;
const CONTROL_PICTURES_OFFSET = 0x2400;

const fileNameSchema = z
  .string()
  .regex(/\S/, reportAs("required"))
  .refine(isPathSegment, reportAs("fileName"))
  .refine((name) => encodeUtf8(name).length <= MAX_NAME_BYTES, reportAs("tooLong"));

/** Returns true when `name`, joined to a directory, is a direct child of that directory. */
export function isPathSegment(name: string): boolean {
  return !/^\.{0,2}$|[/\0]/.test(name);
}

export function validateFileName(name: string): string | undefined {
  return getValidationMessage(fileNameSchema, name);
}

/** Makes control characters and text direction overrides in a name or a path visible. */
export function formatName(name: string): string {
  return name
    .replace(/[\x00-\x1f]/g, (character) =>
      String.fromCharCode(CONTROL_PICTURES_OFFSET + character.charCodeAt(0))
    )
    .replace(/[\x7f\u202a-\u202e\u2066-\u2069]/g, "\ufffd");
}
