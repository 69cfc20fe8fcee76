import type { ErrorBoundaryProps } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { Screen } from "~/components/ui/Screen";
import { useServices } from "~/hooks/useServices";

/** Replaces the whole app, the lock screen included, so it shows nothing of the error's text. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { restartApp } = useServices();

  useEffect(() => void hideAsync(), []);

  function handleRestart(): void {
    restartApp();
    void retry();
  }

  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        color="destructive"
        title={t("crash.title")}
        message={t("crash.message")}
      >
        <Button icon={RotateCw} label={t("crash.restart")} onPress={handleRestart} />
      </EmptyState>
    </Screen>
  );
}
