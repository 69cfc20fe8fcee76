import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useOverlays } from "./useOverlays";
import { useServices } from "./useServices";

/** Returns a function that erases all data after a confirmation. */
export function useDataErasure() {
  const { t } = useTranslation();
  const { eraseAllData } = useServices();
  const { confirmAction, runAction } = useOverlays();

  return async function confirmAndEraseData(title = t("settings.erase.title")): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: Trash,
      title,
      message: t("settings.erase.message"),
      confirmLabel: t("settings.erase.action"),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(eraseAllData);
  };
}
