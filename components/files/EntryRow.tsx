import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/IconButton";
import { IconTile } from "~/components/ui/IconTile";
import { SelectionMark } from "~/components/ui/SelectionMark";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import { useServices } from "~/hooks/useServices";
import type { DirectoryEntry } from "~/lib/files/directory-entries";
import { getEntryKind } from "~/lib/files/entry-kind";
import { formatSymbolicMode } from "~/lib/files/file-mode";
import { formatName } from "~/lib/files/file-name";
import { ENTRY_ICONS } from "./entry-icons";

interface EntryRowProps {
  entry: DirectoryEntry;
  isOpen: boolean;
  /** Undefined while the user is not selecting. */
  isSelected: boolean | undefined;
  onOpen(entry: DirectoryEntry): void;
  onToggle(entry: DirectoryEntry): void;
  onShowMenu(entry: DirectoryEntry): void;
}

export function EntryRow({
  entry,
  isOpen,
  isSelected,
  onOpen,
  onToggle,
  onShowMenu,
}: EntryRowProps) {
  const { t } = useTranslation();
  const { dateFormatter, formatters } = useServices();
  const isSelecting = isSelected !== undefined;
  const name = formatName(entry.name);

  function describeEntry(): string {
    const { link, type, size, modifiedAt } = entry;
    if (link) {
      return t(link.isBroken ? "files.brokenLink" : "files.link", {
        target: formatName(link.targetPath),
      });
    }

    const date = dateFormatter.formatShortDate(modifiedAt);
    return type === "file" ? `${formatters.formatBytes(size)} · ${date}` : date;
  }

  return (
    <View
      className={mergeClassNames(
        "flex-row items-center",
        (isSelected ?? isOpen) && "bg-primary/10"
      )}
    >
      <Touchable
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isSelected}
        className="min-h-[58px] flex-1 flex-row items-center py-2 pl-3.5"
        onPress={() => (isSelecting ? onToggle(entry) : onOpen(entry))}
        onLongPress={() => onToggle(entry)}
      >
        <IconTile {...ENTRY_ICONS[getEntryKind(entry)]} />
        <View className="flex-1 pl-3">
          <Text variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <View className="flex-row gap-1.5">
            <Text
              variant="caption"
              color={entry.link?.isBroken ? "destructive" : undefined}
              numberOfLines={2}
              className="flex-1"
            >
              {describeEntry()}
            </Text>
            <Text variant="monoCaption" className="text-[11px] leading-[17px]">
              {formatSymbolicMode(entry.mode)}
            </Text>
          </View>
        </View>
        {isSelecting && (
          <View className="w-11 items-center">
            <SelectionMark kind="checkbox" isSelected={isSelected} />
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <IconButton
          variant="plain"
          icon={EllipsisVertical}
          iconSize={18}
          label={t("files.entryActions", { name })}
          onPress={() => onShowMenu(entry)}
        />
      )}
    </View>
  );
}
