import User from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getUsageColor } from "~/components/metrics/usage-color";
import { Icon } from "~/components/ui/Icon";
import { Spinner } from "~/components/ui/Spinner";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { useFormatters } from "~/hooks/useFormatters";
import type { RemoteProcess } from "~/lib/processes/parse-processes";
import { getProcessStateName, type ProcessOrder } from "~/lib/processes/process-list";

interface ProcessRowProps {
  process: RemoteProcess;
  order: ProcessOrder;
  isStale: boolean;
  isBusy: boolean;
  onPress(): void;
}

export function ProcessRow({ process, order, isStale, isBusy, onPress }: ProcessRowProps) {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatters();
  const { name, user, commandLine, cpuPct, memoryBytes } = process;
  const stateName = getProcessStateName(process);
  const hasUnusualState = stateName !== "running" && stateName !== "sleeping";

  const usageTexts = [formatPercent(cpuPct, 1), formatBytes(memoryBytes)];
  const [primaryText, secondaryText] = order === "cpu" ? usageTexts : usageTexts.reverse();
  const usageColor = order === "cpu" ? getUsageColor(cpuPct, "foreground") : "foreground";

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy}
      className="flex-row items-center gap-3 px-4 py-2.5"
      onPress={onPress}
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <Text variant="bodyStrong" numberOfLines={1} className="max-w-full">
            {name}
          </Text>
          <View className="max-w-full flex-row items-center gap-1">
            <Icon icon={User} size={12} />
            <Text variant="caption" numberOfLines={1} className="shrink">
              {user}
            </Text>
          </View>
        </View>
        <Text variant="monoCaption" numberOfLines={1}>
          {commandLine || `[${name}]`}
        </Text>
        {hasUnusualState && (
          <Text variant="caption" color={isStale ? undefined : "warning"}>
            {t(`processes.states.${stateName}`)}
          </Text>
        )}
      </View>
      {isBusy && <Spinner />}
      <View className="min-w-[64px] items-end">
        <Text variant="monoStrong" color={isStale ? "muted-foreground" : usageColor}>
          {primaryText}
        </Text>
        <Text variant="monoCaption">{secondaryText}</Text>
      </View>
    </Touchable>
  );
}
