import Play from "lucide-react-native/icons/play";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Square from "lucide-react-native/icons/square";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFailureSheet } from "~/components/servers/useFailureSheet";
import { Button } from "~/components/ui/Button";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { formatUnitName, isRemoteAccessUnit, type UnitAction } from "~/lib/systemd/unit";

const APPEARANCES = {
  start: { icon: Play, variant: "primary" },
  reload: { icon: RefreshCw, variant: "outline" },
  restart: { icon: RotateCw, variant: "outline" },
  stop: { icon: Square, variant: "outlineDestructive" },
} as const;

interface UnitActionButtonsProps {
  serverId: string;
  unitName: string;
  actions: UnitAction[];
  /** The button stays busy until this resolves. */
  onFinish(): Promise<void>;
}

export function UnitActionButtons({
  serverId,
  unitName,
  actions,
  onFinish,
}: UnitActionButtonsProps) {
  const { t } = useTranslation();
  const { systemdClient } = useServices();
  const { confirmAction, showToast } = useOverlays();
  const showFailure = useFailureSheet();
  const [pendingActions, setPendingActions] = useState<UnitAction[]>([]);
  const name = formatUnitName(unitName);

  function confirmInterruption(action: "restart" | "stop"): Promise<boolean> {
    return confirmAction({
      icon: APPEARANCES[action].icon,
      title: t(`systemd.${action}.title`, { name }),
      message: t(
        isRemoteAccessUnit(unitName) ? "systemd.remoteAccessWarning" : `systemd.${action}.message`
      ),
      confirmLabel: t(`systemd.${action}.label`),
      isDestructive: action === "stop",
    });
  }

  async function runAction(action: UnitAction): Promise<void> {
    if ((action === "restart" || action === "stop") && !(await confirmInterruption(action))) return;

    setPendingActions((previous) => [...previous, action]);
    try {
      await systemdClient.runAction(serverId, action, unitName);
      showToast(t(`systemd.${action}.done`, { name }));
    } catch (error) {
      showFailure(name, error);
    }
    await onFinish();
    setPendingActions((previous) => previous.filter((pendingAction) => pendingAction !== action));
  }

  if (actions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action) => (
        <Button
          key={action}
          {...APPEARANCES[action]}
          size="compact"
          label={t(`systemd.${action}.label`)}
          isBusy={pendingActions.includes(action)}
          // The start of a oneshot unit lasts as long as its work, which "stop" must be able to end.
          isDisabled={
            pendingActions.length > 0 && !pendingActions.includes(action) && action !== "stop"
          }
          className="min-h-12 min-w-[30%] grow"
          onPress={() => runAction(action)}
        />
      ))}
    </View>
  );
}
