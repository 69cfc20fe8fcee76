import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";
import { useOverlays } from "~/hooks/useOverlays";
import { type ContainerGroup, countRunning } from "~/lib/docker/container-list";
import { useContainerActions } from "./useContainerActions";

export function ContainerGroupHeader({
  serverId,
  group,
}: {
  serverId: string;
  group: ContainerGroup;
}) {
  const { t } = useTranslation();
  const { showMenu } = useOverlays();
  const { getGroupItems } = useContainerActions(serverId);
  const { composeProject: name, containers } = group;
  const summary = t("docker.group.summary", {
    runningCount: countRunning(containers),
    totalCount: containers.length,
  });

  return (
    <View className="min-h-11 flex-row items-center pl-1">
      <Text variant="label" role="heading" numberOfLines={1} className="flex-1 pr-3">
        {name ? `${name} · Compose` : t("docker.group.other")}
      </Text>
      {name !== null && (
        <>
          <Text variant="caption">{summary}</Text>
          <IconButton
            variant="plain"
            icon={Ellipsis}
            label={t("docker.group.menu", { name })}
            onPress={() =>
              showMenu({ title: name, subtitle: summary, items: getGroupItems(name, group) })
            }
          />
        </>
      )}
    </View>
  );
}
