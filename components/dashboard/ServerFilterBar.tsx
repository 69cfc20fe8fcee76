import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "~/components/ui/Chip";
import { ChipRow } from "~/components/ui/ChipRow";
import { IconButton } from "~/components/ui/IconButton";
import { useOverlays } from "~/hooks/useOverlays";
import { useSettings } from "~/hooks/useSettings";
import { SERVER_SORT_ORDERS } from "~/lib/servers/server-list";

interface ServerFilterBarProps {
  tags: string[];
  selectedTag: string | null;
  onSelectTag(tag: string | null): void;
}

export function ServerFilterBar({ tags, selectedTag, onSelectTag }: ServerFilterBarProps) {
  const { t } = useTranslation();
  const { showSelection } = useOverlays();
  const { settings, updateSettings } = useSettings();

  function selectSortOrder(): void {
    showSelection({
      title: t("common.sort"),
      options: SERVER_SORT_ORDERS.map((value) => ({ value, label: t(`dashboard.sort.${value}`) })),
      selectedValue: settings.serverSortOrder,
      onSelect: (serverSortOrder) => updateSettings({ serverSortOrder }),
    });
  }

  return (
    <View className="flex-row items-center pb-2 pr-3.5">
      <ChipRow>
        <Chip
          label={t("common.all")}
          isSelected={selectedTag === null}
          onPress={() => onSelectTag(null)}
        />
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            isSelected={tag === selectedTag}
            onPress={() => onSelectTag(tag)}
          />
        ))}
      </ChipRow>
      <IconButton
        variant="plain"
        icon={ArrowDownUp}
        label={t("common.sort")}
        onPress={selectSortOrder}
      />
    </View>
  );
}
