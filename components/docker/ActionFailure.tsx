import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";

interface ActionFailureProps {
  /** The name of the container or the Compose project. */
  subjectName: string;
  error: unknown;
  onClose(): void;
}

/** A sheet, not a toast, because the daemon's own message is often the only explanation. */
export function ActionFailure({ subjectName, error, onClose }: ActionFailureProps) {
  const { t } = useTranslation();
  return (
    <>
      <SheetTitle title={subjectName} />
      <ErrorNotice error={error} />
      <Button variant="outline" label={t("common.done")} onPress={onClose} />
    </>
  );
}
