import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorDetails } from "~/components/ui/ErrorDetails";
import { Screen } from "~/components/ui/Screen";
import { useDataErasure } from "~/hooks/useDataErasure";
import { useServices } from "~/hooks/useServices";
import { hasErrorCode } from "~/lib/errors/app-error";

/** Replaces the app while the lock's settings cannot be read. */
export function StartupFailureScreen() {
  const { t } = useTranslation();
  const { status, error, startApp } = useStore(useServices().startupStore);
  const confirmAndEraseData = useDataErasure();
  const message = hasErrorCode(error, "storageTooNew")
    ? t("errors.storageTooNew.message")
    : t("lock.unreadable.message");

  return (
    <Screen>
      <EmptyState icon={LockKeyhole} color="warning" title={t("lock.locked")} message={message}>
        <Button label={t("common.retry")} isBusy={status === "starting"} onPress={startApp} />
        <Button
          variant="linkDestructive"
          label={t("settings.erase.action")}
          onPress={confirmAndEraseData}
        />
        <ErrorDetails details={error?.message ?? ""} toggleClassName="self-center" />
      </EmptyState>
    </Screen>
  );
}
