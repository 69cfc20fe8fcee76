import { z } from "zod";
import { sanitizePastedText } from "~/lib/terminal/paste-text";
import { matchesQuery } from "~/lib/text/match-query";
import { sortByName } from "~/lib/text/sort-key";
import { reportAs } from "~/lib/validation/fields";

const MAX_TITLE_LENGTH = 100;
const MAX_COMMAND_LENGTH = 10_000;

/** The stored form of a snippet. */
export const snippetSchema = z.object({
  id: z.string(),
  title: z.string(),
  command: z.string(),
  defaultServerId: z.string().nullable(),
  confirm: z.boolean(),
  usesSudo: z.boolean(),
  updatedAt: z.iso.datetime(),
});

function createTextField(maxLength: number) {
  return z.string().trim().min(1, reportAs("required")).max(maxLength, reportAs("tooLong"));
}

export const snippetFormSchema = snippetSchema.omit({ id: true, updatedAt: true }).extend({
  title: createTextField(MAX_TITLE_LENGTH),
  command: createTextField(MAX_COMMAND_LENGTH)
    // The confirmation cannot display a control character.
    .refine((command) => sanitizePastedText(command) === command, reportAs("controlCharacter"))
    // A shell takes the CR of a pasted CRLF as part of the last word.
    .transform((command) => command.replace(/\r\n?/g, "\n")),
});

export type Snippet = z.infer<typeof snippetSchema>;

/** The fields that the user edits. */
export type SnippetSettings = z.infer<typeof snippetFormSchema>;

export const DEFAULT_SNIPPET_SETTINGS: SnippetSettings = {
  title: "",
  command: "",
  defaultServerId: null,
  confirm: true,
  usesSudo: false,
};

export function sortSnippets(snippets: Snippet[]): Snippet[] {
  return sortByName(snippets, (snippet) => snippet.title);
}

export function filterSnippets(snippets: Snippet[], query: string): Snippet[] {
  return snippets.filter(({ title, command }) => matchesQuery(query, [title, command]));
}

/** Returns the first line of `command`, with an ellipsis when more lines follow. */
export function summarizeCommand(command: string): string {
  return command.replace(/\n[^]*/, " …");
}
