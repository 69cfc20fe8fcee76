import { useLocalSearchParams } from "expo-router";
import { ProcessListScreen } from "~/components/processes/ProcessListScreen";
import { ServerScreen } from "~/components/servers/ServerScreen";
import type { ProcessOrder } from "~/lib/processes/process-list";

export default function ProcessListRoute() {
  const { order } = useLocalSearchParams<{ order: ProcessOrder }>();
  return (
    <ServerScreen>
      {(server) => <ProcessListScreen server={server} initialOrder={order} />}
    </ServerScreen>
  );
}
