import { AppError } from "~/lib/errors/app-error";
import {
  sortServersByName,
  sortServersByUrgency,
  summarizeServers,
} from "~/lib/servers/server-list";
import { buildServer } from "~/test/test-services";

const CHECKS = {
  healthy: { checkedAt: 0, error: null, usageLevel: "normal" },
  busy: { checkedAt: 0, error: null, usageLevel: "critical" },
  down: { checkedAt: 0, error: new AppError("refused", "ECONNREFUSED"), usageLevel: "normal" },
};
const SERVERS = ["healthy", "busy", "down", "unpolled"].map((id) => buildServer({ id }));

it("counts online, unchecked and urgent servers", () => {
  expect(summarizeServers(SERVERS, CHECKS, 1000)).toEqual({
    totalCount: 4,
    onlineCount: 2,
    uncheckedCount: 1,
    attentionCount: 2,
  });
});

it("never counts an old result as online", () => {
  expect(summarizeServers(SERVERS, CHECKS, 300_000)).toMatchObject({
    onlineCount: 0,
    uncheckedCount: 4,
  });
});

it("never counts a status from before a restart as online", () => {
  expect(summarizeServers([buildServer({ status: "online" })], {}, 0).onlineCount).toBe(0);
});

it("sorts the most urgent server first", () => {
  expect(sortServersByUrgency(SERVERS, CHECKS).map(({ id }) => id)).toEqual([
    "down",
    "busy",
    "healthy",
    "unpolled",
  ]);
});

it("sorts numbers in names by value", () => {
  const servers = ["web-10", "Web-9"].map((name) => buildServer({ name }));

  expect(sortServersByName(servers).map(({ name }) => name)).toEqual(["Web-9", "web-10"]);
});
