import { useRouter } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { BiometricsRow } from "~/components/lock/BiometricsRow";
import { PinRow } from "~/components/lock/PinRow";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { Section } from "~/components/ui/Section";
import { useKeys } from "~/hooks/useKeys";
import { useLockState } from "~/hooks/useLockState";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { isLockEnabled, LOCK_TIMEOUTS_MIN } from "~/lib/lock/lock-settings";

export function SecuritySection() {
  const { t } = useTranslation();
  const router = useRouter();
  const { appLock } = useServices();
  const { showSelection } = useOverlays();
  const { settings } = useLockState();
  const keyCount = useKeys().length;

  function formatTimeout(timeoutMin: number): string {
    if (timeoutMin === 0) return t("settings.immediately");
    return t("settings.minutes", { count: timeoutMin });
  }

  function selectTimeout(): void {
    showSelection({
      title: t("settings.lockAfter"),
      options: LOCK_TIMEOUTS_MIN.map((value) => ({ value, label: formatTimeout(value) })),
      selectedValue: settings.lockTimeoutMin,
      onSelect: appLock.setLockTimeout,
    });
  }

  return (
    <Section title={t("settings.security")}>
      <ListCard>
        <PinRow onEdit={(mode) => router.navigate(`/pin?mode=${mode}`)} />
        <BiometricsRow />
        {isLockEnabled(settings) && (
          <ListRow
            icon={Timer}
            title={t("settings.lockAfter")}
            value={formatTimeout(settings.lockTimeoutMin)}
            onPress={selectTimeout}
          />
        )}
        <ListRow
          icon={KeyRound}
          title={t("keys.title")}
          value={String(keyCount)}
          onPress={() => router.navigate("/keys")}
        />
      </ListCard>
    </Section>
  );
}
