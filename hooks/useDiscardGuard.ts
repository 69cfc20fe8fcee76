import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useOverlays } from "./useOverlays";

export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const { confirmAction } = useOverlays();

  return function confirmDiscard(): Promise<boolean> {
    return confirmAction({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
  };
}

/** Asks before a screen with edits is left. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasEdits: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    if (isExitAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowExit() {
    isExitAllowedRef.current = true;
  };
}
