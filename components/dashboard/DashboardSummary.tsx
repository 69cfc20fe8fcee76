import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { useAppStatus } from "~/hooks/useAppStatus";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useServers } from "~/hooks/useServers";
import { useServices } from "~/hooks/useServices";
import { summarizeServers } from "~/lib/servers/server-list";

/** Extends one line of text to a 44-point touch target. */
const LINK_HIT_SLOP = { top: 13, bottom: 13 };

export function DashboardSummary({ onCheckAll }: { onCheckAll(): void }) {
  const { t } = useTranslation();
  const { hasNetwork } = useAppStatus();
  const checks = useStore(useServices().checkStore, (state) => state.checks);
  const { totalCount, onlineCount, attentionCount, uncheckedCount } = summarizeServers(
    useServers(),
    checks,
    useCurrentTime()
  );

  if (!hasNetwork) {
    return (
      <Text variant="secondary">{t("dashboard.summary.unchecked", { count: totalCount })}</Text>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-x-1">
      <Text variant="secondary">{t("dashboard.summary.online", { onlineCount, totalCount })}</Text>
      {attentionCount > 0 && (
        <>
          <Text variant="secondary" aria-hidden>
            ·
          </Text>
          <Text variant="secondary" color="warning">
            {t("dashboard.summary.attention", { count: attentionCount })}
          </Text>
        </>
      )}
      {uncheckedCount > 0 && (
        <>
          <Text variant="secondary" aria-hidden>
            ·
          </Text>
          <Touchable hitSlop={LINK_HIT_SLOP} onPress={() => onCheckAll()}>
            <Text variant="secondary" color="primary">
              {t("dashboard.summary.unchecked", { count: uncheckedCount })}
            </Text>
          </Touchable>
        </>
      )}
    </View>
  );
}
