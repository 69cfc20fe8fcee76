import { getUnitState, type Unit } from "./unit";

/** Old versions keep the bullet column in spite of `--plain`. */
const UNIT_ROW_PATTERN = /^[ *●×○]*(\S+\.[a-z]+) +([a-z-]+) +([a-z-]+) +([a-z-]+)/;
/** The pattern excludes templates, aliases, and static and masked units. */
const UNIT_FILE_PATTERN = /^(\S*[^@\s]\.service) +(?:enabled|disabled|generated)\b/gm;

/** Parses `systemctl list-units`. Only its header tells whether a JOB column precedes the description. */
export function parseUnits(output: string): Unit[] {
  const [header = "", ...lines] = output.split("\n");
  const descriptionIndex = header.indexOf("DESCRIPTION");

  return lines.flatMap((line) => {
    const [, name, loadState, activeState = "", subState = ""] = UNIT_ROW_PATTERN.exec(line) ?? [];
    // systemd also lists each uninstalled unit that another unit refers to.
    if (!name || (loadState === "not-found" && activeState === "inactive")) return [];

    const description = line.slice(descriptionIndex).trim();
    return {
      name,
      description: description === name ? "" : description,
      state: getUnitState(activeState, subState),
    };
  });
}

/** Parses `systemctl list-unit-files`. Each unit has the state of one that systemd has not loaded. */
export function parseUnitFiles(output: string): Unit[] {
  return [...output.matchAll(UNIT_FILE_PATTERN)].map(([, name = ""]) => ({
    name,
    description: "",
    state: "stopped",
  }));
}
