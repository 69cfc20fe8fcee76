import { createI18n } from "~/lib/i18n/create-i18n";
import { describeRun } from "~/lib/snippets/describe-run";

const SUCCESS = { status: "exited", exitCode: 0 };
const FAILURE = { status: "exited", exitCode: 2 };

it.each([
  ["Exit 2", [FAILURE]],
  ["2 finished · 1 queued", [SUCCESS, FAILURE, { status: "queued" }]],
  ["1 succeeded · 1 failed", [SUCCESS, FAILURE]],
])("describes a run as %j", (expected, results) => {
  expect(describeRun({ results }, createI18n("en").t)).toBe(expected);
});
