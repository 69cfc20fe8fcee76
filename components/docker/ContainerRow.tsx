import { useRouter } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardSlice } from "~/components/ui/CardSlice";
import { IconButton } from "~/components/ui/IconButton";
import { StatusDot } from "~/components/ui/StatusDot";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { useContainerStatusText } from "~/hooks/useContainerStatusText";
import { useContainerActivity } from "~/hooks/useDockerHost";
import { useOverlays } from "~/hooks/useOverlays";
import type { Container } from "~/lib/docker/container";
import { getContainerColor } from "~/lib/docker/container-list";
import { ContainerUsage } from "./ContainerUsage";
import { useContainerActions } from "./useContainerActions";

interface ContainerRowProps {
  serverId: string;
  container: Container;
  isFirst: boolean;
  isLast: boolean;
  isStale: boolean;
}

export const ContainerRow = memo(function ContainerRow({
  serverId,
  container,
  isFirst,
  isLast,
  isStale,
}: ContainerRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { showMenu } = useOverlays();
  const { id, name, image, state } = container;
  const { stats, pendingAction, isOomKilled } = useContainerActivity(serverId, id);
  const statusText = useContainerStatusText(container, isOomKilled);
  const items = useContainerActions(serverId).getContainerItems(container);

  const quickItem = items.find((item) => item.name === "start" || item.name === "resume");
  const color = isStale ? "muted-foreground" : getContainerColor(container);
  const statusColor = color === "success" ? undefined : color;
  const showActions = () => showMenu({ title: name, subtitle: image, items });

  return (
    <CardSlice isFirst={isFirst} isLast={isLast} className="flex-row items-center">
      <Touchable
        className="flex-1 flex-row items-center gap-2.5 py-2.5 pl-3.5"
        onPress={() => router.push(`/servers/${serverId}/containers/${id}`)}
        onLongPress={pendingAction ? undefined : showActions}
      >
        <StatusDot color={color} />
        <View className="flex-1">
          <View className="flex-row gap-2">
            <View className="flex-1">
              <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
                {name}
              </Text>
              <Text variant="monoCaption" numberOfLines={1} ellipsizeMode="head">
                {image}
              </Text>
            </View>
            {state === "running" && <ContainerUsage stats={isStale ? undefined : stats} />}
          </View>
          <Text variant="caption" color={pendingAction ? "primary" : statusColor} numberOfLines={2}>
            {pendingAction ? t(`docker.pending.${pendingAction}`) : statusText}
          </Text>
        </View>
      </Touchable>
      {quickItem && !pendingAction && (
        <IconButton
          icon={quickItem.icon}
          iconSize={18}
          color="primary"
          label={`${quickItem.label}: ${name}`}
          onPress={quickItem.onPress}
        />
      )}
      <IconButton
        variant="plain"
        icon={EllipsisVertical}
        label={t("docker.menu", { name })}
        isBusy={pendingAction !== undefined}
        onPress={showActions}
      />
    </CardSlice>
  );
});
