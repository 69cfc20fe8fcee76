import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "~/components/ui/Button";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { Notice } from "~/components/ui/Notice";
import { Skeleton } from "~/components/ui/Skeleton";
import { SheetActions } from "~/components/ui/overlays/SheetActions";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useOverlays } from "~/hooks/useOverlays";
import { isSudoError } from "~/lib/commands/sudo-errors";
import { formatName } from "~/lib/files/file-name";
import type { FileEditor, SaveSource } from "~/stores/files/file-editor";
import { DiffView } from "./DiffView";

interface SaveSheetProps {
  editor: FileEditor;
  source: SaveSource;
  onClose(): void;
}

/** Shows the review that `editor.reviewChanges` has started, and closes once the file is saved. */
export function SaveSheet({ editor, source, onClose }: SaveSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { review, error, isBusy, usesSudo } = useStore(editor.store);
  const isSaved = !review && !error && !isBusy;
  const requiresSudo = usesSudo || error?.code === "permissionDenied" || isSudoError(error);
  const saveLabel = review?.hasConflict ? t("editor.overwrite") : t("editor.saveChanges");

  useEffect(() => {
    if (!isSaved) return;
    onClose();
    showToast(t("editor.saved"));
  }, [isSaved, onClose, showToast, t]);

  return (
    <>
      <SheetTitle
        title={source === "draft" ? t("editor.review") : t("editor.revert")}
        subtitle={formatName(editor.path)}
      />
      {review?.hasConflict && (
        <Notice
          tone="warning"
          title={t("errors.fileChanged.title")}
          message={t("editor.conflict")}
        />
      )}
      {review && <DiffView diff={review.diff} />}
      {!review && isBusy && <Skeleton className="h-36 rounded-xl" />}
      {error && <ErrorNotice error={error} />}
      <SheetActions
        cancelLabel={isBusy && review ? t("common.close") : undefined}
        onCancel={onClose}
      >
        {error && !review ? (
          <Button label={t("common.retry")} onPress={() => editor.reviewChanges(source)} />
        ) : (
          <Button
            variant={review?.hasConflict ? "destructive" : "primary"}
            icon={requiresSudo ? ShieldCheck : undefined}
            label={requiresSudo ? t("editor.saveWithSudo") : saveLabel}
            isBusy={isBusy}
            onPress={() => editor.saveReviewedChanges(requiresSudo)}
          />
        )}
      </SheetActions>
    </>
  );
}
