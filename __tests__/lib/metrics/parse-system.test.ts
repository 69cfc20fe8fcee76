import { parseSystemInfo, parseTemperatureC, shortenOsName } from "~/lib/metrics/parse-system";

it.each([
  ["Debian GNU/Linux 12 (bookworm)", "Debian 12"],
  ["Rocky Linux 9.4 (Blue Onyx)", "Rocky Linux 9.4"],
  ["Ubuntu 24.04.1 LTS", "Ubuntu 24.04.1 LTS"],
])("shortens %s to %s", (osName, expected) => {
  expect(shortenOsName(osName)).toBe(expected);
});

it("takes the OS name from uname on a host without os-release", () => {
  expect(parseSystemInfo("", "Linux 4.4.302+\n").osName).toBe("Linux");
});

it("skips a sensor that reports an implausible temperature", () => {
  expect(parseTemperatureC("-273000\n48500\n")).toBe(48.5);
});
