import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "~/components/ui/Chip";
import { ChipRow } from "~/components/ui/ChipRow";
import { IconButton } from "~/components/ui/IconButton";
import { SearchField } from "~/components/ui/SearchField";
import { useFormatters } from "~/hooks/useFormatters";
import type { Container } from "~/lib/docker/container";
import { type ContainerFilter, countRunning } from "~/lib/docker/container-list";

interface ContainerFilterBarProps {
  containers: Container[];
  filter: ContainerFilter;
  onChange(filter: ContainerFilter): void;
  onCreate(): void;
}

export function ContainerFilterBar({
  containers,
  filter,
  onChange,
  onCreate,
}: ContainerFilterBarProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    onChange({ ...filter, query: "" });
  }

  return (
    <View className="gap-2 pb-2">
      <View className="flex-row items-center gap-1 pr-3.5">
        <ChipRow>
          <Chip
            label={`${t("common.all")} ${formatNumber(containers.length)}`}
            isSelected={!filter.isRunningOnly}
            onPress={() => onChange({ ...filter, isRunningOnly: false })}
          />
          <Chip
            label={`${t("docker.state.running")} ${formatNumber(countRunning(containers))}`}
            isSelected={filter.isRunningOnly}
            onPress={() => onChange({ ...filter, isRunningOnly: true })}
          />
        </ChipRow>
        <IconButton icon={Search} label={t("common.search")} onPress={toggleSearch} />
        <IconButton
          variant="primary"
          icon={Plus}
          label={t("docker.create.title")}
          onPress={onCreate}
        />
      </View>
      {isSearchOpen && (
        <SearchField
          label={t("docker.search")}
          value={filter.query}
          className="px-4"
          onChangeText={(query) => onChange({ ...filter, query })}
          onClose={toggleSearch}
        />
      )}
    </View>
  );
}
