import type { Snippet } from "./snippet";

/** Read-only commands that also work with BusyBox. `name` is a key under `snippets.templates`. */
const SNIPPET_TEMPLATES = [
  { name: "uptime", command: "uptime" },
  { name: "diskUsage", command: "df -h" },
  { name: "listeningPorts", command: "ss -tuln 2>/dev/null || netstat -tuln" },
] as const;

export type SnippetTemplate = (typeof SNIPPET_TEMPLATES)[number];

/** Returns the templates that are not saved yet, or none once the user has another snippet. */
export function listOfferedTemplates(snippets: Snippet[]): SnippetTemplate[] {
  const savedCommands = new Set(snippets.map(({ command }) => command));
  const unsavedTemplates = SNIPPET_TEMPLATES.filter(({ command }) => !savedCommands.has(command));
  const hasOnlyTemplates = unsavedTemplates.length + snippets.length === SNIPPET_TEMPLATES.length;
  return hasOnlyTemplates ? unsavedTemplates : [];
}
