import { z } from "zod";
import { parseJson } from "~/lib/text/parse-json";
import type { Modifiers } from "./encode-key";

const MAX_ARGUMENT_COUNT = 4096;

export type SearchDirection = "older" | "newer";

/** From the app to the terminal page. */
export type AppMessage =
  | { type: "configure"; fontSize: number; inputLabel: string }
  | { type: "reset"; viewId: number; modes: number[] }
  | { type: "output"; base64: string; endOffset: number; isReplay: boolean }
  | { type: "key"; key: string; modifiers: Modifiers }
  | { type: "modifiers"; isActive: boolean }
  | { type: "paste"; text: string; isConfirmed: boolean }
  | { type: "search"; query: string; direction: SearchDirection }
  | { type: "focus" | "blur" | "selectAll" | "clearSelection" | "copySelection" };

const pageEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("resize"), cols: z.int().positive(), rows: z.int().positive() }),
  z.object({ type: z.literal("ack"), endOffset: z.int(), modes: z.array(z.int()) }),
  /** One typed character, to which Ctrl and Alt apply. */
  z.object({ type: z.literal("character"), text: z.string() }),
  z.object({ type: z.literal("input"), text: z.string() }),
  /** A legacy mouse report, which is not UTF-8. */
  z.object({ type: z.literal("binaryInput"), bytes: z.array(z.int()) }),
  z.object({ type: z.literal("confirmPaste"), text: z.string() }),
  z.object({ type: z.literal("copy"), text: z.string() }),
  z.object({ type: z.literal("selection"), hasSelection: z.boolean() }),
  z.object({ type: z.literal("searchResult"), matchIndex: z.int(), matchCount: z.int() }),
  z.object({ type: z.literal("pinch"), fontSize: z.int().positive() }),
]);

/** `viewId` is that of the last `reset`, so an event never reaches the session that is shown next. */
const pageMessageSchema = z.object({ viewId: z.int(), event: pageEventSchema });

export type PageEvent = z.infer<typeof pageEventSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;

/** Returns undefined for text that is not a message of the terminal page. */
export function parsePageMessage(json: string): PageMessage | undefined {
  return pageMessageSchema.safeParse(parseJson(json)).data;
}

/** Returns `bytes` as base64, with two calls that are native on Hermes. */
export function encodeBatch(bytes: Uint8Array): string {
  let binaryText = "";
  for (let index = 0; index < bytes.length; index += MAX_ARGUMENT_COUNT) {
    const slice = bytes.subarray(index, index + MAX_ARGUMENT_COUNT);
    binaryText += Reflect.apply(String.fromCharCode, null, slice);
  }
  return btoa(binaryText);
}
