import { createFormatters } from "~/lib/i18n/create-formatters";
import { createI18n } from "~/lib/i18n/create-i18n";

function getFormatters(language) {
  return createFormatters(createI18n(language));
}

it.each([
  ["en", 864, "864 B"],
  ["en", 1023, "1.0 kB"],
  ["en", 4_404_019, "4.2 MB"],
  ["de", 4_404_019, "4,2 MB"],
  ["fr", 155_189_248, "148 Mo"],
])("formats bytes in %s: %d is %s", (language, byteCount, expected) => {
  expect(getFormatters(language).formatBytes(byteCount)).toBe(expected);
});

it.each([
  [4.6 * 1024 ** 3, "4.6 of 8.0 GB"],
  [120 * 1024 ** 2, "120 MB of 8.0 GB"],
])("formats %d bytes of 8 GB as %s", (usedBytes, expected) => {
  expect(getFormatters("en").formatByteRatio(usedBytes, 8 * 1024 ** 3)).toBe(expected);
});

it.each([
  ["en", 86_400_000, "1 day ago"],
  ["en", 720_000, "12 min ago"],
  ["de", 3 * 86_400_000, "vor 3 Tagen"],
  ["zh-Hant", 5_000, "5 秒前"],
])("formats an age in %s: %d ms is %s", (language, ageMs, expected) => {
  expect(getFormatters(language).formatAge(ageMs)).toBe(expected);
});
