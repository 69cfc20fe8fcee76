import { useRouter } from "expo-router";
import Play from "lucide-react-native/icons/play";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Square from "lucide-react-native/icons/square";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useFailureSheet } from "~/components/servers/useFailureSheet";
import { useOpenTerminal } from "~/hooks/useOpenTerminal";
import { type MenuItem, useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import {
  ACTIONS_BY_STATE,
  type Container,
  type ContainerAction,
  isActiveState,
  LIFECYCLE_ACTIONS,
  type LifecycleAction,
} from "~/lib/docker/container";
import { type ContainerGroup, selectGroupTargets } from "~/lib/docker/container-list";
import { buildShellCommand } from "~/lib/docker/docker-commands";

const ACTION_ICONS = { start: Play, resume: Play, restart: RotateCw, stop: Square };

export interface ContainerMenuItem extends MenuItem {
  name: LifecycleAction | "logs" | "shell" | "remove";
}

/** Builds the actions of a container or of a Compose project, with their confirmations. */
export function useContainerActions(serverId: string) {
  const { t } = useTranslation();
  const router = useRouter();
  const { dockerHosts, serverStore } = useServices();
  const { confirmAction } = useOverlays();
  const showFailure = useFailureSheet();
  const openTerminal = useOpenTerminal();

  async function runAction(action: ContainerAction, subjectName: string, containers: Container[]) {
    try {
      await dockerHosts.getHost(serverId).runAction(
        action,
        containers.map(({ id }) => id)
      );
    } catch (error) {
      showFailure(subjectName, error);
    }
  }

  async function confirmAndRemove(container: Container): Promise<void> {
    const action = isActiveState(container.state) ? "forceRemove" : "remove";
    const isConfirmed = await confirmAction({
      icon: Trash,
      title: t("docker.confirm.removeTitle", { name: container.name }),
      message: t(`docker.confirm.${action}`),
      confirmLabel: t(`docker.actions.${action}`),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(action, container.name, [container]);
  }

  async function runGroupAction(action: LifecycleAction, name: string, containers: Container[]) {
    if (action === "stop" || action === "restart") {
      const isConfirmed = await confirmAction({
        icon: ACTION_ICONS[action],
        title: t(`docker.confirm.${action}Title`, { name }),
        message: t("docker.confirm.group", { count: containers.length }),
        confirmLabel: t(`docker.groupActions.${action}`),
        isDestructive: action === "stop",
      });
      if (!isConfirmed) return;
    }
    await runAction(action, name, containers);
  }

  function openShell({ id, name }: Container) {
    const { usesSudoForDocker } = serverStore.getState().getServer(serverId);
    return openTerminal({
      serverId,
      command: buildShellCommand(id, usesSudoForDocker),
      title: name,
    });
  }

  function getContainerItems(container: Container): ContainerMenuItem[] {
    const items: ContainerMenuItem[] = [
      ...ACTIONS_BY_STATE[container.state].map((action) => ({
        name: action,
        label: t(`docker.actions.${action}`),
        icon: ACTION_ICONS[action],
        onPress: () => runAction(action, container.name, [container]),
      })),
      {
        name: "logs",
        label: t("logs.title"),
        icon: ScrollText,
        onPress: () =>
          router.push({
            pathname: `/servers/${serverId}/containers/${container.id}/logs`,
            params: { containerName: container.name },
          }),
      },
      {
        name: "shell",
        label: t("docker.actions.shell"),
        icon: SquareTerminal,
        onPress: () => openShell(container),
      },
      {
        name: "remove",
        label: t("docker.actions.remove"),
        icon: Trash,
        isDestructive: true,
        onPress: () => confirmAndRemove(container),
      },
    ];
    return items.filter(({ name }) => name !== "shell" || container.state === "running");
  }

  function getGroupItems(projectName: string, group: ContainerGroup): MenuItem[] {
    return LIFECYCLE_ACTIONS.map((action) => ({
      action,
      targets: selectGroupTargets(group, action),
    }))
      .filter(({ targets }) => targets.length > 0)
      .map(({ action, targets }) => ({
        label: t(`docker.groupActions.${action}`),
        icon: ACTION_ICONS[action],
        onPress: () => runGroupAction(action, projectName, targets),
      }));
  }

  return { getContainerItems, getGroupItems };
}
