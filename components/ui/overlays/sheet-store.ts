import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { createStore } from "zustand/vanilla";
import type { Overlays } from "~/hooks/useOverlays";
import { SHEET_EXIT_DURATION_MS } from "./Sheet";

interface SheetEntry {
  id: number;
  content: ReactNode;
  /** The sheet stays in the stack during its exit animation. */
  isClosing: boolean;
  dismiss(): void;
}

interface SheetState extends Pick<Overlays, "showSheet"> {
  /** Bottom sheet first. */
  sheets: SheetEntry[];
}

export function createSheetStore() {
  let nextSheetId = 1;

  return createStore<SheetState>((set, get) => ({
    sheets: [],

    showSheet(renderContent, options) {
      const id = nextSheetId++;
      const isOpen = () => get().sheets.some((sheet) => sheet.id === id && !sheet.isClosing);
      const removeSheet = () => set({ sheets: get().sheets.filter((sheet) => sheet.id !== id) });

      function closeSheet(): void {
        if (!isOpen()) return;
        Keyboard.dismiss();
        set({
          sheets: get().sheets.map((sheet) =>
            sheet.id === id ? { ...sheet, isClosing: true } : sheet
          ),
        });
        setTimeout(removeSheet, SHEET_EXIT_DURATION_MS);
      }

      function dismissSheet(): void {
        if (!isOpen()) return;
        closeSheet();
        options?.onDismiss?.();
      }

      Keyboard.dismiss();
      const sheet = {
        id,
        content: renderContent(closeSheet),
        isClosing: false,
        dismiss: dismissSheet,
      };
      set({ sheets: [...get().sheets, sheet] });
      return closeSheet;
    },
  }));
}
