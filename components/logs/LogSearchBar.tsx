import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/IconButton";
import { SearchField } from "~/components/ui/SearchField";
import { Text } from "~/components/ui/Text";
import { useFormatters } from "~/hooks/useFormatters";
import type { LogNavigation } from "~/hooks/useLogNavigation";

interface LogSearchBarProps {
  navigation: LogNavigation;
  onClose(): void;
}

export function LogSearchBar({ navigation, onClose }: LogSearchBarProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { query, matchIndexes, selectedIndex, changeQuery, selectMatch } = navigation;
  const position = matchIndexes.findIndex((index) => index === selectedIndex) + 1;
  const counts = position > 0 ? [position, matchIndexes.length] : [matchIndexes.length];

  return (
    <View className="flex-row items-center pb-2 pl-4 pr-1.5">
      <SearchField
        label={t("logs.search")}
        value={query}
        className="flex-1"
        onChangeText={changeQuery}
        onClose={onClose}
        trailing={
          query ? (
            <Text variant="monoCaption" aria-live="polite">
              {counts.map((count) => formatNumber(count)).join("/")}
            </Text>
          ) : null
        }
      />
      <IconButton
        variant="plain"
        color="foreground"
        icon={ChevronUp}
        label={t("logs.previousMatch")}
        isDisabled={matchIndexes.length === 0}
        onPress={() => selectMatch("previous")}
      />
      <IconButton
        variant="plain"
        color="foreground"
        icon={ChevronDown}
        label={t("logs.nextMatch")}
        isDisabled={matchIndexes.length === 0}
        onPress={() => selectMatch("next")}
      />
    </View>
  );
}
