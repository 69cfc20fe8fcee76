import Folder from "lucide-react-native/icons/folder";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CpuSparkline } from "~/components/metrics/CpuSparkline";
import { ServerStatusBadge } from "~/components/servers/ServerStatusBadge";
import { ServerStatusDot } from "~/components/servers/ServerStatusDot";
import { Card } from "~/components/ui/Card";
import { SwipeAction } from "~/components/ui/SwipeAction";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import { useOpenServer } from "~/hooks/useOpenServer";
import { useServerMenu } from "~/hooks/useServerMenu";
import { useServerMetrics } from "~/hooks/useServerMetrics";
import { useServerState } from "~/hooks/useServerState";
import { formatLogin, type Server } from "~/lib/servers/server";
import { ServerCardMetrics } from "./ServerCardMetrics";
import { ServerCardProblem } from "./ServerCardProblem";
import { ServerCardSkeleton } from "./ServerCardSkeleton";

const MENU_SEGMENTS = [
  { segment: "terminal", icon: SquareTerminal },
  { segment: "files", icon: Folder },
] as const;

interface ServerCardProps {
  server: Server;
  /** The detail pane shows this server. */
  isSelected: boolean;
}

export const ServerCard = memo(function ServerCard({ server, isSelected }: ServerCardProps) {
  const { t } = useTranslation();
  const { state, error } = useServerState(server);
  const { samples, latestSample } = useServerMetrics(server.id);
  const openServer = useOpenServer();
  const showServerMenu = useServerMenu(server);
  const isLive = state === "online" && samples.length > 0;
  const isLoading = !latestSample && (state === "unchecked" || state === "online");

  function showMenu(): void {
    showServerMenu(
      MENU_SEGMENTS.map(({ segment, icon }) => ({
        label: t(`segments.${segment}`),
        icon,
        onPress: () => openServer(server.id, segment),
      }))
    );
  }

  return (
    <SwipeAction
      icon={SquareTerminal}
      label={t("segments.terminal")}
      onSwipe={() => openServer(server.id, "terminal")}
    >
      <Card className={mergeClassNames("mb-3", isSelected && "border-primary")}>
        <Touchable
          className="gap-3 px-4 py-3.5"
          onPress={() => openServer(server.id)}
          onLongPress={showMenu}
        >
          <View className="-ml-[3px] flex-row items-center gap-2">
            <ServerStatusDot server={server} />
            <View className="flex-1">
              <Text variant="heading" numberOfLines={1}>
                {server.name}
              </Text>
              <Text variant="monoCaption" numberOfLines={1} ellipsizeMode="middle">
                {formatLogin(server)}
              </Text>
            </View>
            {isLive ? (
              <CpuSparkline samples={samples} pollSec={server.pollSec} />
            ) : (
              <ServerStatusBadge server={server} />
            )}
          </View>
          {latestSample && <ServerCardMetrics sample={latestSample} isStale={!isLive} />}
          {isLoading && <ServerCardSkeleton />}
        </Touchable>
        {error && <ServerCardProblem key={server.id} server={server} />}
      </Card>
    </SwipeAction>
  );
});
