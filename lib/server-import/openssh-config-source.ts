import { parseSshAddress } from "~/lib/servers/parse-ssh-address";
import {
  assertServerCountWithinLimit,
  type ImportCandidate,
  type ImportSource,
} from "./import-source";
import { parseOpenSshConfig } from "./openssh-config";

const APPLIED_KEYWORDS = ["host", "hostname", "user", "port", "proxyjump"];
const HOST_LINE_PATTERN = /^[^\S\r\n]*host[\s=].*/gim;

type Config = ReturnType<typeof parseOpenSshConfig>;

/** Returns the first of `ProxyJump` and `ProxyCommand`, which disables the other. */
function getProxyOption(options: Map<string, string>) {
  const [keyword, value = "none"] =
    [...options].find(([name]) => name === "proxyjump" || name === "proxycommand") ?? [];
  return value.toLowerCase() === "none" ? null : { keyword, value };
}

/** `route` is an alias or a `ProxyJump` value: `a,me@b:2222` is host `b`, reached through `a`. */
function createCandidate(config: Config, route: string): ImportCandidate {
  const separatorIndex = route.lastIndexOf(",");
  const address = parseSshAddress(route.slice(separatorIndex + 1));
  const options = config.getHostOptions(address.host);
  const hostName = options.get("hostname") ?? "%h";
  const proxy =
    separatorIndex === -1
      ? getProxyOption(options)
      : { keyword: "proxyjump", value: route.slice(0, separatorIndex) };

  return {
    reference: route,
    jumpReference: proxy?.keyword === "proxyjump" ? proxy.value : null,
    needsProxyCommand: proxy?.keyword === "proxycommand",
    fields: {
      name: address.host,
      host: hostName.replace(/%[%h]/g, (token) => (token === "%h" ? address.host : "%")),
      port: address.port ?? options.get("port"),
      username: address.username ?? options.get("user"),
      authType: options.has("identityfile") ? "key" : "password",
    },
  };
}

function listIgnoredOptions(keywords: string[]): string[] {
  const spellingsByKeyword = new Map(keywords.map((keyword) => [keyword.toLowerCase(), keyword]));
  APPLIED_KEYWORDS.forEach((keyword) => spellingsByKeyword.delete(keyword));
  return [...spellingsByKeyword.values()];
}

export function readOpenSshConfig(text: string): ImportSource {
  const hostLines: string[] = text.match(HOST_LINE_PATTERN) ?? [];
  // The parser's errors quote the text, which could be a private key that was picked by mistake.
  if (hostLines.length === 0) return { candidates: [], ignoredOptions: [] };

  const wildcardLineCount = hostLines.filter((line) => /[*?]/.test(line)).length;
  assertServerCountWithinLimit(Math.max(wildcardLineCount, hostLines.length - wildcardLineCount));

  const config = parseOpenSshConfig(text);
  const routes = new Set(config.aliases);
  const candidates: ImportCandidate[] = [];
  // The loop also visits the routes that it adds: jump hosts that have no alias of their own.
  for (const route of routes) {
    assertServerCountWithinLimit(routes.size);
    const candidate = createCandidate(config, route);
    if (candidate.jumpReference !== null) routes.add(candidate.jumpReference);

    // Of two entries with one login the first is kept, and a later hop must keep its jump host.
    if (route.includes(",")) candidates.unshift(candidate);
    else candidates.push(candidate);
  }
  return { candidates, ignoredOptions: listIgnoredOptions(config.keywords) };
}
