import { View } from "react-native";
import {
  type ContainerMenuItem,
  useContainerActions,
} from "~/components/docker/useContainerActions";
import { Button } from "~/components/ui/Button";
import { useOverlays } from "~/hooks/useOverlays";
import type { Container, ContainerAction } from "~/lib/docker/container";

interface ContainerActionButtonsProps {
  serverId: string;
  container: Container;
  pendingAction: ContainerAction | undefined;
}

function getButtonVariant({ isDestructive }: ContainerMenuItem, index: number) {
  if (isDestructive) return "outlineDestructive";
  return index === 0 ? "primary" : "outline";
}

export function ContainerActionButtons({
  serverId,
  container,
  pendingAction,
}: ContainerActionButtonsProps) {
  const { runAction } = useOverlays();
  const items = useContainerActions(serverId).getContainerItems(container);
  const pendingName = pendingAction === "forceRemove" ? "remove" : pendingAction;

  return (
    <View className="flex-row flex-wrap gap-2">
      {items.map((item, index) => (
        <Button
          key={item.name}
          size="compact"
          variant={getButtonVariant(item, index)}
          icon={item.icon}
          label={item.label}
          isBusy={item.name === pendingName}
          isDisabled={pendingName !== undefined && ![pendingName, "logs"].includes(item.name)}
          className="min-h-12 min-w-[30%] grow"
          onPress={() => runAction(item.onPress)}
        />
      ))}
    </View>
  );
}
