import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useOverlays } from "~/hooks/useOverlays";
import { hasErrorCode } from "~/lib/errors/app-error";

/** A sheet, not a toast, because the server's own message is often the only explanation. */
export function useFailureSheet() {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();

  return function showFailure(subjectName: string, error: unknown): void {
    if (hasErrorCode(error, "cancelled")) return;

    showSheet((closeSheet) => (
      <>
        <SheetTitle title={subjectName} />
        <ErrorNotice error={error} />
        <Button variant="outline" label={t("common.done")} onPress={closeSheet} />
      </>
    ));
  };
}
