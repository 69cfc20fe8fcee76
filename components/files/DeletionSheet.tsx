import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { Headline } from "~/components/ui/Headline";
import { SheetActions } from "~/components/ui/overlays/SheetActions";
import { useEntryDeletion } from "~/hooks/useEntryDeletion";
import { useFormatters } from "~/hooks/useFormatters";
import type { DirectoryEntry } from "~/lib/files/directory-entries";
import { MAX_COUNTED_ITEMS } from "~/lib/files/directory-tree";
import { formatName } from "~/lib/files/file-name";
import type { FileBrowser } from "~/stores/files/file-browser";
import { NameList } from "./NameList";

interface DeletionSheetProps {
  browser: FileBrowser;
  entries: DirectoryEntry[];
  onDeleted(): void;
  onClose(): void;
}

export function DeletionSheet({ browser, entries, onDeleted, onClose }: DeletionSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { descendantCount, error, isRunning, run } = useEntryDeletion(browser, entries, () => {
    onDeleted();
    onClose();
  });
  const onlyEntry = entries.length === 1 ? entries[0] : undefined;
  const hasDirectory = entries.some(({ type }) => type === "directory");

  function describeDeletion(): string | undefined {
    if (onlyEntry?.link) return t("files.delete.link");
    if (!hasDirectory || descendantCount === 0) return t("files.delete.permanent");
    if (descendantCount === undefined) return error ? undefined : t("files.delete.counting");

    const amount =
      descendantCount > MAX_COUNTED_ITEMS
        ? `${formatNumber(MAX_COUNTED_ITEMS)}+`
        : formatNumber(descendantCount);
    return t("files.delete.contents", { count: descendantCount, amount });
  }

  return (
    <>
      <Headline
        icon={Trash}
        color="destructive"
        title={
          onlyEntry
            ? t("files.delete.title", { name: formatName(onlyEntry.name) })
            : t("files.delete.multipleTitle", { amount: formatNumber(entries.length) })
        }
        message={describeDeletion()}
      />
      {!onlyEntry && <NameList names={entries.map(({ name }) => name)} />}
      {error ? <ErrorNotice error={error} /> : null}
      <SheetActions onCancel={onClose}>
        <Button
          variant="destructive"
          label={t("common.delete")}
          isBusy={isRunning}
          isDisabled={hasDirectory && descendantCount === undefined}
          onPress={run}
        />
      </SheetActions>
    </>
  );
}
