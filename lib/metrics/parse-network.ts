/** The name can hold a colon (`eth1:2`), and a large counter follows its colon without a space. */
const INTERFACE_LINE_PATTERN = /^ *(\S{1,32}): *(\d{1,20})(?:(?: +\d+){7} +(\d{1,20}))?/gm;
const DEVICE_PATH_PATTERN = /\/net\/([^/\s*]+)\/(upper_[^/\s*]+\/)?device/g;

/** Bridges, bonds, tunnels, container links, VLANs and aliases repeat another interface's bytes. */
const STACKED_INTERFACE_PATTERN =
  /^(bond|br|cali|cilium|cni|docker|flannel|fwbr|fwln|fwpr|gre|ifb|ip6tnl|lxc|lxd|podman|sit|tailscale|tap|team|tun|veth|virbr|vlan|vmbr|vnet|vxlan|wg|zt)|[.:]\d+$/;

interface InterfaceCounters {
  rxBytes: number;
  txBytes: number;
}

export interface InterfaceRate {
  name: string;
  rxBps: number;
  txBps: number;
  /** The interface is part of the server's total rate. */
  isCounted: boolean;
}

/** Parses `/proc/net/dev`, without `lo`. */
export function parseInterfaceCounters(procNetDev: string): Map<string, InterfaceCounters> {
  const countersByName = new Map<string, InterfaceCounters>();
  for (const [, name = "", rxBytes, txBytes = 0] of procNetDev.matchAll(INTERFACE_LINE_PATTERN)) {
    if (name !== "lo") {
      countersByName.set(name, { rxBytes: Number(rxBytes), txBytes: Number(txBytes) });
    }
  }
  return countersByName;
}

/**
 * Returns the interfaces that have a device in sysfs, except one that only carries the traffic of
 * another such interface, as a switch's CPU port or an SR-IOV function does.
 */
export function parsePhysicalInterfaces(devicePaths: string): string[] {
  const matches = [...devicePaths.matchAll(DEVICE_PATH_PATTERN)];
  const lowerNames = new Set(
    matches.filter(([, , upperLink]) => upperLink).map(([, name]) => name)
  );
  return matches.map(([, name = ""]) => name).filter((name) => !lowerNames.has(name));
}

function selectCountedInterfaces(names: string[], physicalNames: string[]): string[] {
  const candidateLists = [
    names.filter((name) => physicalNames.includes(name)),
    names.filter((name) => !STACKED_INTERFACE_PATTERN.test(name)),
  ];
  return candidateLists.find((candidates) => candidates.length > 0) ?? names;
}

/** A new interface, and a counter that wrapped or was reset, have the rate 0 for one sample. */
export function calculateInterfaceRates(
  previousCounters: Map<string, InterfaceCounters>,
  currentCounters: Map<string, InterfaceCounters>,
  elapsedSec: number,
  physicalNames: string[]
): InterfaceRate[] {
  const countedNames = new Set(selectCountedInterfaces([...currentCounters.keys()], physicalNames));

  return Array.from(currentCounters, ([name, current]) => {
    const previous = previousCounters.get(name) ?? current;
    return {
      name,
      rxBps: Math.max(0, current.rxBytes - previous.rxBytes) / elapsedSec,
      txBps: Math.max(0, current.txBytes - previous.txBytes) / elapsedSec,
      isCounted: countedNames.has(name),
    };
  });
}
