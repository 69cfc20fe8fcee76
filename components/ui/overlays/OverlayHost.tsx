import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useErrorText } from "~/hooks/useErrorText";
import { OpenSheetContext } from "~/hooks/useHasOpenSheet";
import { useIsInert } from "~/hooks/useIsInert";
import { OverlaysContext } from "~/hooks/useOverlays";
import { Sheet } from "./Sheet";
import { Toast, type ToastMessage } from "./Toast";
import { createOverlays } from "./create-overlays";
import { createSheetStore } from "./sheet-store";

/** Renders every sheet and toast as a plain view: a native modal would draw above the lock screen. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const getErrorText = useErrorText();
  const isInert = useIsInert();
  const [sheetStore] = useState(createSheetStore);
  const { sheets, showSheet } = useStore(sheetStore);
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const closeToast = useCallback(() => setToast(null), []);
  const topSheet = sheets.findLast((sheet) => !sheet.isClosing);
  const hasOpenSheet = topSheet !== undefined;

  const overlays = useMemo(
    () =>
      createOverlays({
        showSheet,
        showToast: (title) => setToast({ tone: "success", title }),
        showError: (error) => {
          void notificationAsync(NotificationFeedbackType.Error);
          setToast({ tone: "error", ...getErrorText(error) });
        },
      }),
    [getErrorText, showSheet]
  );

  return (
    <OverlaysContext value={overlays}>
      <View className="flex-1 overflow-hidden">
        <View collapsable={false} className="flex-1" aria-hidden={hasOpenSheet}>
          <OpenSheetContext value={hasOpenSheet}>{children}</OpenSheetContext>
        </View>
        {sheets.map((sheet) => (
          <Sheet
            key={sheet.id}
            isTopmost={sheet === topSheet}
            isClosing={sheet.isClosing}
            onDismiss={sheet.dismiss}
          >
            {sheet.content}
          </Sheet>
        ))}
        {toast && !isInert && <Toast toast={toast} onClose={closeToast} />}
      </View>
    </OverlaysContext>
  );
}
