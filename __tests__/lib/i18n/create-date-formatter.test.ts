import { createDateFormatter } from "~/lib/i18n/create-date-formatter";
import { createI18n } from "~/lib/i18n/create-i18n";

beforeEach(() => void jest.useFakeTimers({ now: new Date(2027, 0, 8, 20, 0) }));

it.each([
  ["de", "Heute, 14:05", new Date(2027, 0, 8, 14, 5)],
  ["en", "Jan 6", new Date(2027, 0, 6)],
  ["en", "Jan 8, 2026", new Date(2026, 0, 8)],
  ["zh-Hans", "2026年1月8日", new Date(2026, 0, 8)],
])("formats a short date in %s as %s", (language, expected, date) => {
  expect(createDateFormatter(createI18n(language)).formatShortDate(date.getTime())).toBe(expected);
});
