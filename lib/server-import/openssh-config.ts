// The library's `compute` is not used: it spawns processes for `Match exec` and
// `CanonicalizeHostname`, and it scans the whole file for each host.
import { type Directive, type Line, LineType, parse } from "ssh-config";
import { AppError, getErrorMessage } from "~/lib/errors/app-error";

const PATTERN_CHARACTER = /[*?!]/;

interface HostBlock {
  /** The block's position in the file. */
  index: number;
  patterns: string[];
  directives: Directive[];
  matchesHost(host: string): boolean;
}

function getValues({ value }: Directive): string[] {
  return typeof value === "string" ? [value] : value.map(({ val }) => val);
}

function listDirectives(lines: Iterable<Line>) {
  return [...lines].filter((line) => line.type === LineType.DIRECTIVE);
}

/** Matches `*` and `?` as ssh_config(5) defines them. A regular expression could backtrack for long. */
function matchesPattern(pattern: string, host: string): boolean {
  let patternIndex = 0;
  let hostIndex = 0;
  let lastStar: { patternIndex: number; hostIndex: number } | null = null;

  while (hostIndex < host.length) {
    const character = pattern[patternIndex++];
    if (character === "*") {
      lastStar = { patternIndex, hostIndex };
    } else if (character === "?" || character === host[hostIndex]) {
      hostIndex += 1;
    } else if (lastStar) {
      lastStar.hostIndex += 1;
      ({ patternIndex, hostIndex } = lastStar);
    } else {
      return false;
    }
  }
  return /^\**$/.test(pattern.slice(patternIndex));
}

function createBlock(index: number, patterns: string[], directives: Directive[]): HostBlock {
  return {
    index,
    patterns,
    directives,
    matchesHost: (host) =>
      patterns.some((pattern) => matchesPattern(pattern, host)) &&
      !patterns.some(
        (pattern) => pattern.startsWith("!") && matchesPattern(pattern.slice(1), host)
      ),
  };
}

function parseLines(text: string) {
  try {
    return listDirectives(parse(text));
  } catch (error) {
    throw new AppError("importSyntax", getErrorMessage(error));
  }
}

/** Reads the `Host` blocks of an ssh_config(5) file. `Match` blocks and `Include` are not evaluated. */
export function parseOpenSshConfig(text: string) {
  const lines = parseLines(text);
  const blocks = lines.flatMap((line, index) => {
    if (!("config" in line)) return createBlock(index, ["*"], [line]);
    return "criteria" in line
      ? []
      : createBlock(index, getValues(line), listDirectives(line.config));
  });

  const patternBlocks = blocks.filter(({ patterns }) => PATTERN_CHARACTER.test(patterns.join()));
  const blocksByAlias = new Map<string, HostBlock[]>();
  for (const block of blocks) {
    for (const alias of block.patterns.filter((pattern) => !PATTERN_CHARACTER.test(pattern))) {
      const aliasBlocks = blocksByAlias.get(alias) ?? [];
      aliasBlocks.push(block);
      blocksByAlias.set(alias, aliasBlocks);
    }
  }

  /** Returns the options of `host` by lower-case keyword, in file order. The first value applies. */
  function getHostOptions(host: string): Map<string, string> {
    const directives = [...(blocksByAlias.get(host) ?? []), ...patternBlocks]
      .filter((block) => block.matchesHost(host))
      .sort((first, second) => first.index - second.index)
      .flatMap((block) => block.directives);

    const options = new Map<string, string>();
    for (const directive of directives) {
      const keyword = directive.param.toLowerCase();
      if (!options.has(keyword)) options.set(keyword, getValues(directive).join(" "));
    }
    return options;
  }

  return {
    aliases: [...blocksByAlias.keys()],
    keywords: [...lines, ...blocks.flatMap((block) => block.directives)].map(({ param }) => param),
    getHostOptions,
  };
}
