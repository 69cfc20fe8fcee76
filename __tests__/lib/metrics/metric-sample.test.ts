import { array, assert, constantFrom, nat, oneof, property, string, tuple } from "fast-check";
import {
  calculateMemoryPct,
  createMetricSample,
  parseCounterSnapshot,
  parseSampleDisks,
  selectMainDisk,
} from "~/lib/metrics/metric-sample";
import { parseSystemInfo } from "~/lib/metrics/parse-system";
import { parseSections } from "~/lib/ssh/script-sections";
import { buildDfOutput, buildPollOutput } from "~/test/fixtures/poll-output";

function createSample(previousSections, currentSections) {
  const diskState = { disks: parseSampleDisks(currentSections.disks ?? ""), areDisksStale: false };
  return createMetricSample(
    parseCounterSnapshot(previousSections, 0),
    parseCounterSnapshot(currentSections, 5000),
    diskState
  );
}

/** Each argument maps an interface to its `[rxBytes, txBytes]`. The two are 5 s apart. */
function calculateRates(previousCounters, currentCounters, devices = "") {
  const buildNetDev = (counters) =>
    Object.entries(counters)
      .map(([name, [rx, tx]]) => `${name}: ${rx} 0 0 0 0 0 0 0 ${tx} 0\n`)
      .join("");

  const { rxBps, txBps } = createSample(
    { network: buildNetDev(previousCounters) },
    { network: buildNetDev(currentCounters), devices }
  );
  return { rxBps, txBps };
}

describe("network rates", () => {
  it.each([
    ["with sysfs", "/sys/class/net/eth0/device"],
    ["without sysfs", ""],
  ])("counts bytes that cross stacked interfaces once, %s", (_condition, devices) => {
    const previous = { eth0: [0, 0], bond0: [0, 0], vmbr0: [0, 0], docker0: [0, 0], veth1: [0, 0] };
    const current = {
      eth0: [5000, 0],
      bond0: [5000, 0],
      vmbr0: [5000, 0],
      docker0: [0, 5000],
      veth1: [0, 5000],
    };

    expect(calculateRates(previous, current, devices)).toEqual({ rxBps: 1000, txBps: 0 });
  });

  it.each(["venet0", "wg0"])("has a rate when the only interface is the virtual %s", (name) => {
    expect(calculateRates({ [name]: [0, 0] }, { [name]: [5000, 500] })).toEqual({
      rxBps: 1000,
      txBps: 100,
    });
  });

  it("keeps the other interfaces' rate when one counter resets", () => {
    expect(
      calculateRates({ eth0: [4e9, 0], eth1: [0, 0] }, { eth0: [10, 0], eth1: [5000, 0] }).rxBps
    ).toBe(1000);
  });

  it("shows no spike for a new interface", () => {
    expect(calculateRates({ eth0: [0, 0] }, { eth0: [5000, 0], eth1: [8e9, 0] }).rxBps).toBe(1000);
  });
});

it("has no CPU or network value across a reboot", () => {
  const sample = createSample(
    parseSections(buildPollOutput(1)),
    parseSections(buildPollOutput(2, { uptime: "12.00" }))
  );

  expect(sample).toMatchObject({ cpuPct: null, rxBps: null });
});

describe("selectMainDisk", () => {
  it.each([
    ["a fuller local disk past 75%", "/dev/vdb1 100 80 20 80% /data", "/data"],
    ["a fuller local disk below 75%", "/dev/vdb1 100 70 30 70% /data", "/"],
    ["a full remote disk", "nas:/export 100 99 1 99% /data", "/"],
  ])("beside %s", (_description, row, expectedMount) => {
    const disks = parseSampleDisks(buildDfOutput(["/dev/vda1 100 40 60 40% /", row]));

    expect(selectMainDisk(disks).mount).toBe(expectedMount);
  });
});

describe("on damaged output", () => {
  const token = oneof(
    string({ unit: "binary" }),
    constantFrom(" ", "\n", ":", "%", "-1", "0", "9".repeat(400), "cpu ", "MemTotal: ", " /")
  );
  const damagedSections = tuple(nat(50), nat(120), nat(40), array(token)).map(
    ([pollIndex, start, length, tokens]) =>
      Object.fromEntries(
        Object.entries(parseSections(buildPollOutput(pollIndex))).map(([name, text]) => [
          name,
          text.slice(0, start) + tokens.join("") + text.slice(start + 4 * length),
        ])
      )
  );
  const parameters = { seed: 20270108, numRuns: 2000 };

  it("keeps every percentage within 0-100", () => {
    assert(
      property(damagedSections, damagedSections, (previous, current) => {
        const sample = createSample(previous, current);
        const diskPcts = sample.disks.map(({ usedPct }) => usedPct);
        const percentages = [
          sample.cpuPct,
          sample.iowaitPct,
          sample.stealPct,
          calculateMemoryPct(sample),
          ...sample.corePcts,
          ...diskPcts,
        ];

        expect(
          percentages.filter((value) => value !== null && !(value >= 0 && value <= 100))
        ).toEqual([]);
      }),
      parameters
    );
  });

  it("parses system information without throwing", () => {
    assert(
      property(damagedSections, ({ os, kernel }) =>
        expect(() => parseSystemInfo(os, kernel)).not.toThrow()
      ),
      parameters
    );
  });
});
