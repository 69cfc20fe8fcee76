import { DEFAULT_SNIPPET_SETTINGS, snippetFormSchema } from "~/lib/snippets/snippet";
import { needsRunConfirmation } from "~/lib/snippets/targets";
import { getValidationMessage } from "~/lib/validation/fields";

const SETTINGS = {
  ...DEFAULT_SNIPPET_SETTINGS,
  title: "Uptime",
  command: "uptime",
  confirm: false,
};

function buildRun(status) {
  return { ...SETTINGS, results: [{ status }] };
}

it.each([
  ["required", { title: "  " }],
  ["required", { command: "\n" }],
  ["tooLong", { title: "x".repeat(101) }],
  ["tooLong", { command: "x".repeat(10_001) }],
  ["controlCharacter", { command: "echo \0" }],
  ["controlCharacter", { command: "echo \x1b[2K" }],
])("reports %s (case %#)", (expectedMessage, changes) => {
  expect(getValidationMessage(snippetFormSchema, { ...SETTINGS, ...changes })).toBe(
    expectedMessage
  );
});

it("converts pasted CRLF line endings", () => {
  expect(snippetFormSchema.parse({ ...SETTINGS, command: "a\r\nb\r\n" }).command).toBe("a\nb");
});

it.each([
  ["one server", false, {}, ["a"], undefined],
  ["the confirm setting", true, { confirm: true }, ["a"], undefined],
  ["several servers", true, {}, ["a", "b"], undefined],
  ["a repeat of the same command", false, {}, ["a"], buildRun("failed")],
  ["a repeat of an unknown outcome", true, {}, ["a"], buildRun("unknown")],
  ["a repeat after an edit", true, { command: "w" }, ["a"], buildRun("failed")],
  ["a repeat after sudo was turned on", true, { usesSudo: true }, ["a"], buildRun("failed")],
])("needs confirmation for %s: %s", (_name, expected, changes, serverIds, previousRun) => {
  expect(needsRunConfirmation({ ...SETTINGS, ...changes }, serverIds, previousRun)).toBe(expected);
});
