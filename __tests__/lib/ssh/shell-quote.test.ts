import { execFileSync } from "node:child_process";
import fc from "fast-check";
import { buildInlineCommand, quoteShellArgument } from "~/lib/ssh/shell-quote";

const SHELL_CHARACTERS = [..."'\"\\`$!*?~#&|;<>(){}[]= \t\n-%a"];

it("passes arbitrary strings through a real sh unchanged", () => {
  const argument = fc
    .oneof(fc.string({ unit: "binary" }), fc.string({ unit: fc.constantFrom(...SHELL_CHARACTERS) }))
    .filter((text) => !text.includes("\0"));

  const property = fc.property(fc.array(argument, { minLength: 50 }), (values) => {
    const script = `printf '%s\\0' ${values.map(quoteShellArgument).join(" ")}`;

    const stdout = execFileSync("sh", { input: script }).toString();

    expect(stdout.split("\0").slice(0, -1)).toEqual(values);
  });
  fc.assert(property, { seed: 20_270_108, numRuns: 40 });
});

it("refuses a NUL character", () => {
  expect(() => quoteShellArgument("a\0b")).toThrow(RangeError);
});

it.each(["echo 'a'", "echo a\\b", "echo hi!x", "a\nb"])(
  "refuses the inline script %j",
  (script) => {
    expect(() => buildInlineCommand(script)).toThrow(RangeError);
  }
);
