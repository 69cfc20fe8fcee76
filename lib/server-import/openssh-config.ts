// The library's `compute` is not used: it spawns processes for `Match exec` and
// `CanonicalizeHostname`, and it scans the whole file for each host.
import { type Directive, type Line, LineType, parse } from "ssh-config";
import { AppError, getErrorMessage } from "~/lib/errors/app-error";

const PATTERN_CHARACTER = /[*?!]/;
const EVALUATED_KEYWORD_PATTERN = /^(HostName|User|Port|ProxyJump|ProxyCommand|IdentityFile)$/i;

interface HostBlock {
  /** The block's position in the file. */
  index: number;
  patterns: string[];
  options: Map<string, string>;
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

function keepFirstValues(entries: [keyword: string, value: string][]): Map<string, string> {
  const options = new Map<string, string>();
  for (const [keyword, value] of entries) if (!options.has(keyword)) options.set(keyword, value);
  return options;
}

function createBlock(index: number, patterns: string[], directives: Directive[]): HostBlock {
  return {
    index,
    patterns,
    options: keepFirstValues(
      directives
        .filter(({ param }) => EVALUATED_KEYWORD_PATTERN.test(param))
        .map((directive) => [directive.param.toLowerCase(), getValues(directive).join(" ")])
    ),
    matchesHost: (host) =>
      patterns.some((pattern) => matchesPattern(pattern, host)) &&
      !patterns.some(
        (pattern) => pattern.startsWith("!") && matchesPattern(pattern.slice(1), host)
      ),
  };
}

/** A garbled keyword is an error: ignoring it could drop a port or a jump host. */
function getKeyword({ param }: Directive): string {
  if (/^\w+$/.test(param)) return param;
  throw new AppError("importSyntax", `${JSON.stringify(param)} is not a keyword`);
}

function parseLines(text: string) {
  try {
    // Text that was copied from a web page can have no-break spaces.
    return listDirectives(parse(text.replaceAll("\u00a0", " ")));
  } catch (error) {
    throw new AppError("importSyntax", getErrorMessage(error));
  }
}

/** Reads the `Host` blocks of an ssh_config(5) file. `Match` blocks and `Include` are not evaluated. */
export function parseOpenSshConfig(text: string) {
  const lines = parseLines(text);
  const sections = lines.filter((line) => "config" in line);
  const blocks = [
    createBlock(-1, ["*"], lines),
    ...sections
      .filter((section) => !("criteria" in section))
      .map((section, index) =>
        createBlock(index, getValues(section), listDirectives(section.config))
      ),
  ];

  const patternBlocks = blocks.filter(({ patterns }) => PATTERN_CHARACTER.test(patterns.join()));
  const blocksByAlias = new Map<string, HostBlock[]>();
  for (const block of blocks) {
    for (const alias of block.patterns.filter((pattern) => !PATTERN_CHARACTER.test(pattern))) {
      const aliasBlocks = blocksByAlias.get(alias) ?? [];
      aliasBlocks.push(block);
      blocksByAlias.set(alias, aliasBlocks);
    }
  }

  /** Returns the options of `host` by lower-case keyword, in file order. */
  function getHostOptions(host: string): Map<string, string> {
    return keepFirstValues(
      [...(blocksByAlias.get(host) ?? []), ...patternBlocks]
        .filter((block) => block.matchesHost(host))
        .sort((first, second) => first.index - second.index)
        .flatMap((block) => [...block.options])
    );
  }

  const directives = [...lines, ...sections.flatMap((section) => listDirectives(section.config))];
  return {
    aliases: [...blocksByAlias.keys()],
    keywords: directives.map(getKeyword),
    getHostOptions,
  };
}
