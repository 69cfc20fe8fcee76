import { parseInterfaceCounters, parsePhysicalInterfaces } from "~/lib/metrics/parse-network";

it("reads a counter that touches the colon, and a name that holds one", () => {
  const procNetDev =
    "  eth0:123456789 5 0 0 0 0 0 0 77 0\neth1:2: 10 1 0 0 0 0 0 0 20 0\n    lo: 5 1 0 0 0 0 0 0 5 0\n";

  expect(Object.fromEntries(parseInterfaceCounters(procNetDev))).toEqual({
    eth0: { rxBytes: 123456789, txBytes: 77 },
    "eth1:2": { rxBytes: 10, txBytes: 20 },
  });
});

it("ignores a sysfs pattern that matched nothing", () => {
  expect(
    parsePhysicalInterfaces("/sys/class/net/*/device /sys/class/net/*/upper_*/device")
  ).toEqual([]);
});

it("drops a device that only carries another device's traffic", () => {
  const paths =
    "/sys/class/net/eth0/device /sys/class/net/lan1/device /sys/class/net/eth0/upper_lan1/device";

  expect(parsePhysicalInterfaces(paths)).toEqual(["lan1"]);
});
