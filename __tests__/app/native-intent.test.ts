import { redirectSystemPath } from "~/app/+native-intent";

const LINK = "hostglass://servers/1/edit";

it("opens the Dashboard for a link that starts the app", () => {
  expect(redirectSystemPath({ path: LINK, initial: true })).toBe("/");
});

it("ignores a link while the app is running", () => {
  expect(redirectSystemPath({ path: LINK, initial: false })).toBeNull();
});
