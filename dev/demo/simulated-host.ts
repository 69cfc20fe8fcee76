import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import { delimiter, dirname, join } from "node:path";
import { createTemporaryDirectory } from "~/test/temporary-directory";
import type { DemoHost, HostProfile } from "./host-profiles";
import { buildHealthFiles } from "./simulated-health";
import { createMetricsSimulation } from "./simulated-metrics";
import { createProcessSimulation } from "./simulated-processes";

const STAND_IN_DIRECTORY = join(__dirname, "bin");
const SIMULATED_PATH_PATTERN =
  /(?<![\w/])\/(proc\/|sys\/|run\/(?:systemd|reboot-)|etc\/(?:os-release|passwd|fstab))/g;
/** Shortly before the process script's second sample. */
const SECOND_SAMPLE_DELAY_MS = 450;
const KILOBYTES_PER_GIGABYTE = 1024 * 1024;

function buildDiskTable({ disks }: HostProfile): string {
  return disks
    .map(
      ({ source, mount, totalGB, usedPct }) =>
        `${source} ${totalGB * KILOBYTES_PER_GIGABYTE} ${usedPct} ${mount}\n`
    )
    .join("");
}

/** Returns the environment and the script filter that make this computer answer as `host`. */
export function createSimulatedHost(host: DemoHost, profile: HostProfile) {
  const rootDirectory = createTemporaryDirectory();
  const generateMetricFiles = createMetricsSimulation(profile);
  const { staticFiles, generateStatFiles } = createProcessSimulation(host.name);

  function writeFiles(contentsByPath: Record<string, string>): void {
    for (const [relativePath, content] of Object.entries(contentsByPath)) {
      const filePath = join(rootDirectory, relativePath);
      mkdirSync(dirname(filePath), { recursive: true });
      // The rename keeps a script that is running from reading a partial file.
      writeFileSync(`${filePath}.new`, content);
      renameSync(`${filePath}.new`, filePath);
    }
  }

  function writeProcessCounters(): void {
    writeFiles({ ...generateMetricFiles(), ...generateStatFiles() });
  }

  writeFiles({ disks: buildDiskTable(profile), ...buildHealthFiles(profile), ...staticFiles });

  return {
    env: {
      PATH: `${STAND_IN_DIRECTORY}${delimiter}${process.env.PATH}`,
      DEMO_HOST: host.name,
      DEMO_ROOT: rootDirectory,
    },

    rewriteScript(script: string): string {
      if (script.includes("*/stat")) writeProcessCounters();
      else writeFiles(generateMetricFiles());
      if (script.includes("@@baselineStat")) {
        setTimeout(writeProcessCounters, SECOND_SAMPLE_DELAY_MS);
      }

      return script
        .replace(SIMULATED_PATH_PATTERN, `${rootDirectory}/$1`)
        .replace("measured_path=", `$&${rootDirectory}/filesystem`)
        .replace(/^kill -s (?=\w+ \d+')/m, "signal-process ");
    },
  };
}
