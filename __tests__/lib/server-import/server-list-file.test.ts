import { readFileSync } from "node:fs";
import { parseImportFile } from "~/lib/server-import/parse-import-file";
import { listNewServers, planImport } from "~/lib/server-import/plan-import";
import { serializeServerList } from "~/lib/server-import/server-list-file";
import { buildServer } from "~/test/test-services";

const FIXTURE_TEXT = readFileSync("test/fixtures/server-list-v1.json", "utf8");

function planText(text, savedServers = []) {
  return planImport(parseImportFile(text).candidates, savedServers, { pollSec: 7, username: "" });
}

function planEntries(entries, savedServers = []) {
  const servers = entries.map((entry, index) => ({ host: `h${index}`, username: "me", ...entry }));
  return planText(JSON.stringify({ version: 1, servers }), savedServers);
}

describe("format version 1", () => {
  it.each([
    ["as exported", FIXTURE_TEXT],
    ["with a BOM and CRLF", `\ufeff${FIXTURE_TEXT.replaceAll("\n", "\r\n")}`],
    ["with a port as a string", FIXTURE_TEXT.replace("2222", '"2222"')],
  ])("imports %s", (_variant, text) => {
    const [bastion, replica] = listNewServers(planText(text));

    expect([bastion, replica]).toMatchObject([
      { name: "bastion", port: 2222, authType: "key", tags: ["production"], pollSec: 10 },
      { jumpServerId: bastion.id, startupCommand: "tmux new-session -A -s hostglass" },
    ]);
  });

  it("is what an export writes", () => {
    const [bastion, replica] = listNewServers(planText(FIXTURE_TEXT));
    const [bastionId, replicaId] = JSON.parse(FIXTURE_TEXT).servers.map(({ id }) => id);

    const text = serializeServerList([bastion, replica]);

    expect(text.replaceAll(bastion.id, bastionId).replace(replica.id, replicaId)).toBe(
      FIXTURE_TEXT
    );
  });
});

it("leaves a custom startup command out of an export", () => {
  const text = serializeServerList([buildServer({ startupCommand: "mysql -phunter2" })]);

  expect(text).not.toContain("hunter2");
});

it("takes no trusted host key, stored key, command or sudo setting from a file", () => {
  const untrustedFields = {
    hostKeyFingerprint: "SHA256:abc",
    keyId: "saved-key",
    startupCommand: "reboot",
    usesSudoForDocker: true,
  };

  const [{ server }] = planEntries([{ authType: "key", ...untrustedFields }]);

  expect(server).toMatchObject({
    hostKeyFingerprint: null,
    keyId: null,
    startupCommand: null,
    usesSudoForDocker: false,
  });
});

it("assigns a new id, so that an entry cannot take over a saved server's password", () => {
  expect(planEntries([{ id: "saved-server" }])[0].server.id).not.toBe("saved-server");
});

it("applies the defaults to absent fields", () => {
  const [{ server }] = planEntries([{ name: null, port: "" }]);

  expect(server).toMatchObject({ name: "h0", port: 22, pollSec: 7, authType: "password" });
});

it("skips a saved server whose host is in another letter case", () => {
  const entries = planEntries([{ host: "WEB-01.localhost", username: "deploy" }], [buildServer()]);

  expect(entries).toMatchObject([{ status: "duplicate", server: { name: "web-01" } }]);
});

it("skips only the entries that repeat host, port and username", () => {
  const entries = planEntries([
    { host: "a" },
    { host: "a" },
    { host: "a", port: 23 },
    { host: "a", username: "ME" },
  ]);

  expect(entries.map(({ status }) => status)).toEqual(["new", "duplicate", "new", "new"]);
});

it.each([
  [{ port: 70_000 }, "port", '"70000"'],
  [{ host: "a b" }, "host", '"a b"'],
  [{ username: null }, "username", ""],
  [{ authType: "agent" }, "authType", '"agent"'],
  [{ tags: "web" }, "tags", '"web"'],
])("reports %j and keeps the other entries", (fields, field, value) => {
  expect(planEntries([fields, {}])).toMatchObject([
    { problem: { field, value } },
    { status: "new" },
  ]);
});

it("labels an entry that is not an object by its position", () => {
  expect(planText("[null]")).toMatchObject([{ label: "#1", status: "invalid" }]);
});

describe("jump hosts", () => {
  it("links to the saved server when the jump host is a duplicate", () => {
    const savedServer = buildServer({ host: "h0", username: "me" });

    const entries = planEntries([{ id: "a" }, { jumpServerId: "a" }], [savedServer]);

    expect(entries[1].server.jumpServerId).toBe(savedServer.id);
  });

  it.each([
    ["itself", "jumpHostCycle", "a", []],
    ["a cycle", "jumpHostCycle", "b", [{ id: "b", jumpServerId: "a" }]],
    ["an absent entry", "jumpHostMissing", "b", []],
    ["an invalid entry", "jumpHostMissing", "b", [{ id: "b", port: 0 }]],
    ["an id that two entries have", "jumpHostMissing", "b", [{ id: "b" }, { id: "b" }]],
  ])("refuses a link to %s", (_name, code, jumpServerId, otherEntries) => {
    const [entry] = planEntries([{ id: "a", jumpServerId }, ...otherEntries]);

    expect(entry.problem).toEqual({ code });
  });
});

it.each([
  ["truncated JSON", "importSyntax", FIXTURE_TEXT.slice(0, 100)],
  ["JSON below a comment", "importSyntax", `// servers\n${FIXTURE_TEXT}`],
  ["a newer version", "importTooNew", '{"version":2,"hosts":[]}'],
  ["other JSON", "importEmpty", '{"name":"app","version":"2.0.1"}'],
  ["an empty file", "importEmpty", ""],
  ["5,001 entries", "importTooLarge", JSON.stringify(Array(5001).fill({}))],
])("refuses %s as %s", (_name, code, text) => {
  expect(() => parseImportFile(text)).toThrow(expect.objectContaining({ code }));
});
