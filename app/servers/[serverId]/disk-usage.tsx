import { useLocalSearchParams } from "expo-router";
import { DiskUsageScreen } from "~/components/disk-usage/DiskUsageScreen";
import { ServerScreen } from "~/components/servers/ServerScreen";
import { decodeHexPath } from "~/lib/health/routes";

export default function DiskUsageRoute() {
  const { hexPath, usesSudo } = useLocalSearchParams<{ hexPath: string; usesSudo: string }>();
  return (
    <ServerScreen>
      {(server) => (
        <DiskUsageScreen
          server={server}
          directoryPath={decodeHexPath(hexPath)}
          startsWithSudo={usesSudo === "true"}
        />
      )}
    </ServerScreen>
  );
}
