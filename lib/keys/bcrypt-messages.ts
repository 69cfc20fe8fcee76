import { z } from "zod";

/** The page reports `ready`, receives `BcryptParameters`, and answers with `result`. */
export const bcryptPageMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("result"), key: z.array(z.int()) }),
]);

export type BcryptPageMessage = z.infer<typeof bcryptPageMessageSchema>;
