import { View } from "react-native";
import { useStore } from "zustand";
import { ServerErrorState } from "~/components/servers/ServerErrorState";
import { Skeleton } from "~/components/ui/Skeleton";
import { useTerminalSession } from "~/hooks/useTerminalSession";
import type { SessionViewProps } from "./session-view-props";

/** Covers the page until it has loaded and the session's first shell has opened. */
export function SessionPlaceholder({ session, view }: SessionViewProps) {
  const { hasOpened, error, server } = useTerminalSession(session);
  const isPageLoaded = useStore(view.pageStore, ({ loadCount }) => loadCount > 0);
  if (hasOpened && isPageLoaded) return null;

  return (
    <View className="absolute inset-0 bg-background">
      {error && server ? (
        <ServerErrorState server={server} error={error} onRetry={session.reconnect} />
      ) : (
        <View className="gap-2 p-3">
          <Skeleton className="h-3 w-64" />
          <Skeleton className="h-3 w-48" />
          <Skeleton className="h-3 w-32" />
        </View>
      )}
    </View>
  );
}
