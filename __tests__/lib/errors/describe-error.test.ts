import { AppError } from "~/lib/errors/app-error";
import { describeError } from "~/lib/errors/describe-error";
import { createI18n } from "~/lib/i18n/create-i18n";

const { t } = createI18n("en");

it.each([
  ["ios", true],
  ["android", false],
])("points a missing route on %s to the Local Network permission: %s", (platform, expected) => {
  const { message } = describeError(new AppError("noRouteToHost", "No route to host"), t, platform);

  expect(message.includes("Local Network")).toBe(expected);
});

it("names the jump host that failed", () => {
  const error = new AppError("refused", "ECONNREFUSED", { jumpHost: { id: "1", name: "bastion" } });

  expect(describeError(error, t, "ios").title).toBe("Jump host bastion: Connection refused");
});

it("keeps the text of an unexpected error as its details", () => {
  expect(describeError(new TypeError("x is null"), t, "ios")).toMatchObject({
    title: "Something went wrong",
    details: "x is null",
  });
});
