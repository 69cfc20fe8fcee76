import { z } from "zod";
import { parseJson } from "~/lib/text/parse-json";
import type { Syntax } from "./syntax";

export type EditorCommand =
  "undo" | "redo" | "indent" | "cursorLeft" | "cursorRight" | "focus" | "blur";

export interface EditorOptions {
  isEditable: boolean;
  wrapsLines: boolean;
  /** The accessible name of the text. */
  label: string;
}

/** From the app to the editor page. */
export type EditorMessage =
  | { type: "load"; revision: number; text: string; syntax: Syntax | null }
  | { type: "configure"; options: EditorOptions }
  | { type: "command"; command: EditorCommand }
  | { type: "search"; query: string }
  | { type: "selectMatch"; step: number };

const editorEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({
    type: z.literal("change"),
    /** That of the last `load`, so that a change never applies to the text that replaces it. */
    revision: z.int(),
    changes: z.array(z.object({ from: z.int(), to: z.int(), insert: z.string() })),
  }),
  z.object({ type: z.literal("searchResult"), matchIndex: z.int(), matchCount: z.int() }),
]);

/** From the editor page to the app. */
export type EditorEvent = z.infer<typeof editorEventSchema>;

/** Returns undefined for text that is not an event of the editor page. */
export function parseEditorEvent(json: string): EditorEvent | undefined {
  return editorEventSchema.safeParse(parseJson(json)).data;
}
