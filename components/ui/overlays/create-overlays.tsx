import type { Overlays } from "~/hooks/useOverlays";
import { hasErrorCode } from "~/lib/errors/app-error";
import { ConfirmationContent } from "./ConfirmationContent";
import { MenuContent } from "./MenuContent";
import { SelectionContent } from "./SelectionContent";
import { TextRequestContent } from "./TextRequestContent";

interface OverlayPrimitives extends Pick<Overlays, "showSheet" | "showToast"> {
  showError(error: unknown): void;
}

/** Builds the standard sheets on the host's primitives. */
export function createOverlays({ showSheet, showToast, showError }: OverlayPrimitives): Overlays {
  async function runAction(action: () => unknown): Promise<void> {
    try {
      await action();
    } catch (error) {
      if (!hasErrorCode(error, "cancelled")) showError(error);
    }
  }

  function closeAndRun(closeSheet: () => void, action: () => unknown): void {
    closeSheet();
    void runAction(action);
  }

  return {
    showSheet,
    showToast,
    runAction,

    showMenu: (options) =>
      showSheet((closeSheet) => (
        <MenuContent {...options} onSelect={(item) => closeAndRun(closeSheet, item.onPress)} />
      )),

    showSelection: (options) =>
      showSheet((closeSheet) => (
        <SelectionContent
          {...options}
          onSelect={(value) => closeAndRun(closeSheet, () => options.onSelect(value))}
        />
      )),

    requestText: (options) =>
      showSheet((closeSheet) => <TextRequestContent options={options} onClose={closeSheet} />),

    confirmAction: (options) =>
      new Promise((resolve) => {
        showSheet(
          (closeSheet) => (
            <ConfirmationContent
              options={options}
              onAnswer={(isConfirmed) => closeAndRun(closeSheet, () => resolve(isConfirmed))}
            />
          ),
          { onDismiss: () => resolve(false) }
        );
      }),
  };
}
