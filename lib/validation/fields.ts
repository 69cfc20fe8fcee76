import { z } from "zod";
import en from "~/locales/en.json";

/** A schema's error message is one of these keys; the form shows its translation. */
type ValidationKey = keyof typeof en.validation;

export function isValidationKey(message: string): message is ValidationKey {
  return message in en.validation;
}

/** Returns zod's error parameter for a translated message. */
export function reportAs(validationKey: ValidationKey) {
  return { error: validationKey };
}

/** Returns the first error message for `value`, or undefined when it is valid. */
export function getValidationMessage(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

/** A decimal integer from `min` to `max`, typed as text. */
export function createIntegerField(min: number, max: number, validationKey: ValidationKey) {
  const errorParameter = reportAs(validationKey);
  return z
    .string(errorParameter)
    .trim()
    .regex(/^\d{1,10}$/, errorParameter)
    .transform(Number)
    .refine((value) => value >= min && value <= max, errorParameter);
}

export const portField = createIntegerField(1, 65_535, "port");
