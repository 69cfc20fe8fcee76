const SECTION_HEADER_PATTERN = /^@@(\w+)\n/m;

export function getSectionHeader(name: string): string {
  return `@@${name}`;
}

/** Joins commands into one script that prints a header line before each command's output. */
export function buildSectionedScript(commandsByName: Record<string, string>): string {
  return Object.entries(commandsByName)
    .map(([name, command]) => `echo ${getSectionHeader(name)}\n${command}`)
    .join("\n");
}

/** Returns the output of each command of a `buildSectionedScript` script, by section name. */
export function parseSections(stdout: string): Partial<Record<string, string>> {
  const [, ...namesAndBodies] = stdout.split(SECTION_HEADER_PATTERN);
  const sections: Record<string, string> = {};
  for (let index = 0; index < namesAndBodies.length; index += 2) {
    sections[namesAndBodies[index] ?? ""] = namesAndBodies[index + 1] ?? "";
  }
  return sections;
}
