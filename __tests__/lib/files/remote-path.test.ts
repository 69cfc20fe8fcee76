import { isWithinPath, resolvePath } from "~/lib/files/remote-path";

it.each([
  ["/etc//nginx/", "/etc/nginx"],
  ["../logs/./a b", "/srv/logs/a b"],
  ["~/.ssh", "/home/deploy/.ssh"],
  ["~backup", "/srv/shop/~backup"],
  ["/../..", "/"],
])("resolves %j to %j", (typedPath, expectedPath) => {
  expect(resolvePath(typedPath, "/srv/shop", "/home/deploy")).toBe(expectedPath);
});

it("does not take a sibling with the same prefix for a descendant", () => {
  expect(isWithinPath("/srv/shop2", "/srv/shop")).toBe(false);
});
