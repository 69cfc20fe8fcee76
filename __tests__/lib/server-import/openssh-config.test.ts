import { existsSync, readFileSync } from "node:fs";
import { parseImportFile } from "~/lib/server-import/parse-import-file";
import { listNewServers, planImport } from "~/lib/server-import/plan-import";
import { formatLogin } from "~/lib/servers/server";
import { createTemporaryDirectory } from "~/test/temporary-directory";

const FIXTURE_TEXT = readFileSync("test/fixtures/openssh-config", "utf8");

function planConfig(text, username = "me") {
  return planImport(parseImportFile(text).candidates, [], { pollSec: 5, username });
}

/** Returns each new server as "login" or "login via login". */
function listRoutes(text) {
  const servers = listNewServers(planConfig(text));
  return servers.map((server) =>
    [server, ...servers.filter(({ id }) => id === server.jumpServerId)]
      .map(formatLogin)
      .join(" via ")
  );
}

it("previews each alias of a config", () => {
  expect(planConfig(FIXTURE_TEXT, "")).toMatchObject([
    { label: "bastion", server: { host: "bastion.localhost", port: 2222, authType: "key" } },
    { label: "gateway", status: "duplicate" },
    { label: "app-1", server: { host: "app-1.localhost", username: "deploy" } },
    { label: "app-2", status: "new" },
    { label: "nas", problem: { field: "username" } },
    { label: "tunnel", problem: { code: "proxyCommand" } },
  ]);
});

it("names the options that it does not apply", () => {
  const { ignoredOptions } = parseImportFile(`Include work/*\n${FIXTURE_TEXT}Match all\nPort 1`);

  expect(ignoredOptions.sort()).toEqual([
    "IdentityFile",
    "Include",
    "Match",
    "ProxyCommand",
    "ServerAliveInterval",
  ]);
});

it.each([
  ["the first value", "Host *\nPort 1\nHost a\nPort 2", ["me@a:1"]],
  ["options above the first Host", "User root\nHost a", ["root@a"]],
  ["keywords in any case, with =", 'HOST a\r\n\thostname=b\r\n\tUSER = "x y" # z', ["x y@b"]],
  ["no-break spaces", "Host\u00a0a\nPort\u00a01", ["me@a:1"]],
  ["a negated pattern", "Host a b\nHost * !b\nPort 1", ["me@a:1", "me@b"]],
  ["? as exactly one character", "Host web web1\nHost web?\nPort 1", ["me@web", "me@web1:1"]],
  ["several * in a pattern", "Host a.b.c a.c\nHost *.*.c\nPort 1", ["me@a.b.c:1", "me@a.c"]],
  ["a jump host by alias", "Host a\nProxyJump j\nHost j\nPort 1", ["me@a via me@j:1", "me@j:1"]],
  ["a jump host by address", "Host a\nProxyJump x@[::1]:2", ["me@a via x@[::1]:2", "x@[::1]:2"]],
  ["a chain", "Host a\nProxyJump j,k\nHost k", ["me@k via me@j", "me@a via me@k", "me@j"]],
  ["ProxyJump none", "Host j\nProxyJump none\nHost a *\nProxyJump j", ["me@j", "me@a via me@j"]],
])("applies %s", (_name, text, expected) => {
  expect(listRoutes(text)).toEqual(expected);
});

it("refuses jump hosts that form a cycle", () => {
  const entries = planConfig("Host a\nProxyJump b\nHost b\nProxyJump a");

  expect(entries.map(({ problem }) => problem.code)).toEqual(["jumpHostCycle", "jumpHostCycle"]);
});

it("runs no command of a Match block", () => {
  const markerPath = `${createTemporaryDirectory()}/marker`;

  planConfig(`Host a\nMatch exec "touch ${markerPath}"\nPort 1`);

  expect(existsSync(markerPath)).toBe(false);
});

it.each([
  ["an unclosed quote", "importSyntax", 'Host a\nUser "me'],
  ["a garbled keyword", "importSyntax", "Host a\nPort: 2222"],
  ["only wildcard blocks", "importEmpty", "Host *\nUser me"],
  ["5,001 hosts", "importTooLarge", "Host a\n".repeat(5001)],
])("refuses %s as %s", (_name, code, text) => {
  expect(() => parseImportFile(text)).toThrow(expect.objectContaining({ code }));
});
