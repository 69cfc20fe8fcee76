import { useRouter } from "expo-router";
import type { ServerSegment } from "~/stores/servers/server-selection-store";
import { useIsWideLayout } from "./useIsWideLayout";
import { useServices } from "./useServices";

/** Returns a function that opens Server detail from the Dashboard: in its pane, or as a screen. */
export function useOpenServer() {
  const router = useRouter();
  const { serverSelectionStore } = useServices();
  const isWideLayout = useIsWideLayout();

  return function openServer(serverId: string, segment: ServerSegment = "overview"): void {
    serverSelectionStore.setState({ serverId, segment });
    if (!isWideLayout) router.navigate(`/servers/${serverId}`);
  };
}
