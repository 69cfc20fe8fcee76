/** The first match applies, so extensions precede directories. */
const PATH_PATTERNS = [
  [/\.ya?ml$/, "yaml"],
  [/\.json[5cl]?$/, "json"],
  [/\.toml$/, "toml"],
  [/\.[cm]?[jt]s$/, "javascript"],
  [/\.py$/, "python"],
  [/\.lua$/, "lua"],
  [/\.(xml|html?|svg|plist)$/, "xml"],
  [/\.(diff|patch)$/, "diff"],
  [/\.(ba|z)?sh$|[./](bashrc|zshrc|zshenv|bash_\w+|profile|crontab)$/, "shell"],
  [/[./](docker|container)file(\.\w+)?$/, "dockerfile"],
  [/nginx.*\.conf$|\/etc\/nginx\//, "nginx"],
  [
    /\.(ini|cfg|cnf|conf|properties|service|socket|timer|mount|network|repo)$|\.env(\.\w+)?$/,
    "ini",
  ],
  [/^\/etc\/|\/(caddyfile|makefile|\.ssh\/config)$/, "shell"],
] as const;

const INTERPRETER_PATTERNS = [
  [/^#!.*\b(ba|da|k|z)?sh\b/, "shell"],
  [/^#!.*\bpython/, "python"],
  [/^#!.*\bnode\b/, "javascript"],
] as const;

const COPY_SUFFIX_PATTERN = /\.(bak|dist|example|old|orig|sample)$/;

export type Syntax = (typeof PATH_PATTERNS)[number][1];

/** Selects the syntax from the `#!` line of `text`, or else from `path`. Null is plain text. */
export function detectSyntax(path: string, text: string): Syntax | null {
  const originalPath = path.toLowerCase().replace(COPY_SUFFIX_PATTERN, "");
  const match =
    INTERPRETER_PATTERNS.find(([pattern]) => pattern.test(text)) ??
    PATH_PATTERNS.find(([pattern]) => pattern.test(originalPath));
  return match?.[1] ?? null;
}
