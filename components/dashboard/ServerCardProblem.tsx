import { View } from "react-native";
import { ServerRemedyButton } from "~/components/servers/ServerRemedyButton";
import { Text } from "~/components/ui/Text";
import { useErrorText } from "~/hooks/useErrorText";
import { useLastSeenText } from "~/hooks/useLastSeenText";
import { useServerState } from "~/hooks/useServerState";
import type { Server } from "~/lib/servers/server";

/** The footer of a card whose server has an error: the reason, and the button that resolves it. */
export function ServerCardProblem({ server }: { server: Server }) {
  const { state, error } = useServerState(server);
  const { title, message } = useErrorText()(error);
  const lastSeenText = useLastSeenText(server);
  const explanation = state === "offline" ? (lastSeenText ?? message) : message;

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 border-t border-border px-4 py-3">
      <View className="min-w-[150px] flex-1 gap-0.5">
        <Text variant="control" color="foreground">
          {title}
        </Text>
        <Text variant="caption">{explanation}</Text>
      </View>
      {state !== "metricsUnavailable" && (
        <ServerRemedyButton server={server} variant="tinted" size="small" />
      )}
    </View>
  );
}
