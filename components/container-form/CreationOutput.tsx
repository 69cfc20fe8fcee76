import { useFocusEffect, useRouter } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LogPane } from "~/components/logs/LogPane";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { Icon } from "~/components/ui/Icon";
import { Spinner } from "~/components/ui/Spinner";
import { Text } from "~/components/ui/Text";
import type { CreationProgress } from "~/hooks/useContainerCreation";
import { useLogNavigation } from "~/hooks/useLogNavigation";

/** The time for which the output stays on screen after a success. */
const RETURN_DELAY_MS = 1_500;

export function CreationOutput({
  progress,
  onCancel,
}: {
  progress: CreationProgress;
  onCancel(): void;
}) {
  const { t } = useTranslation();
  const router = useRouter();
  const { command, lines, isFinished } = progress;
  const logNavigation = useLogNavigation(lines);

  useFocusEffect(
    useCallback(() => {
      const timer = isFinished ? setTimeout(router.back, RETURN_DELAY_MS) : undefined;
      return () => clearTimeout(timer);
    }, [isFinished, router])
  );

  return (
    <>
      <Card className="mx-4 mb-3 pb-3.5 pl-4 pr-1 pt-1">
        <View className="min-h-11 flex-row items-center gap-2.5">
          {isFinished ? <Icon icon={CircleCheck} color="success" /> : <Spinner color="primary" />}
          <Text variant="bodyStrong" aria-live="polite" className="flex-1">
            {t(isFinished ? "docker.create.finished" : "docker.create.running")}
          </Text>
          {!isFinished && (
            <Button variant="link" size="small" label={t("common.cancel")} onPress={onCancel} />
          )}
        </View>
        <Text variant="monoCaption" numberOfLines={3} className="pr-3">
          {command}
        </Text>
      </Card>
      <View className="flex-1 border-t border-border bg-chrome">
        <LogPane navigation={logNavigation} isWrapped />
      </View>
    </>
  );
}
