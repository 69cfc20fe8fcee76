import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { useOverlays } from "./useOverlays";

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { runAction, showToast } = useOverlays();

  return (text) =>
    void runAction(async () => {
      await setStringAsync(text);
      showToast(t("common.copied"));
    });
}
