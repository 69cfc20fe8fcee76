import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import LockKeyholeOpen from "lucide-react-native/icons/lock-keyhole-open";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/ui/ListRow";
import { useLockState } from "~/hooks/useLockState";
import { useOverlays } from "~/hooks/useOverlays";
import type { PinEditMode } from "./PinEditor";

export function PinRow({ onEdit }: { onEdit(mode: PinEditMode): void }) {
  const { t } = useTranslation();
  const { showMenu } = useOverlays();
  const hasPin = useLockState().settings.pin !== null;

  function showPinMenu(): void {
    showMenu({
      title: t("pin.title"),
      items: [
        { label: t("pin.modes.change"), icon: Pencil, onPress: () => onEdit("change") },
        {
          label: t("pin.modes.remove"),
          icon: LockKeyholeOpen,
          isDestructive: true,
          onPress: () => onEdit("remove"),
        },
      ],
    });
  }

  return (
    <ListRow
      icon={LockKeyhole}
      title={t("pin.title")}
      value={hasPin ? t("pin.on") : t("pin.off")}
      onPress={hasPin ? showPinMenu : () => onEdit("set")}
    />
  );
}
