import Download from "lucide-react-native/icons/download";
import ListChecks from "lucide-react-native/icons/list-checks";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";
import type { EntryList } from "~/hooks/useEntryList";
import { useFormatters } from "~/hooks/useFormatters";
import { isRegularFile } from "~/lib/files/directory-entries";
import type { EntryActions } from "./useEntryActions";

export function SelectionToolbar({ list, actions }: { list: EntryList; actions: EntryActions }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { selectedEntries, visibleEntries } = list;
  const isAllSelected = selectedEntries.length === visibleEntries.length;

  return (
    <View className="-mt-1.5 min-h-12 flex-row items-center pb-1 pl-1.5 pr-2">
      <IconButton
        variant="plain"
        icon={X}
        label={t("files.selection.end")}
        onPress={list.endSelection}
      />
      <Text variant="bodyStrong" aria-live="polite" numberOfLines={1} className="flex-1">
        {t("files.selection.count", { amount: formatNumber(selectedEntries.length) })}
      </Text>
      <IconButton
        variant="plain"
        color={isAllSelected ? "primary" : "foreground"}
        icon={ListChecks}
        label={isAllSelected ? t("files.selection.none") : t("files.selection.all")}
        onPress={() => list.selectEntries(isAllSelected ? [] : visibleEntries)}
      />
      <IconButton
        variant="plain"
        color="foreground"
        icon={Download}
        label={t("files.download")}
        isDisabled={!selectedEntries.some(isRegularFile)}
        onPress={() => actions.downloadEntries(selectedEntries)}
      />
      <IconButton
        variant="plain"
        color="destructive"
        icon={Trash}
        label={t("common.delete")}
        isDisabled={selectedEntries.length === 0}
        onPress={() => actions.confirmDeletion(selectedEntries)}
      />
    </View>
  );
}
