import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LogLineText } from "~/components/logs/LogLineText";
import { LogSkeleton } from "~/components/logs/LogSkeleton";
import { Card } from "~/components/ui/Card";
import { Section } from "~/components/ui/Section";
import { Text } from "~/components/ui/Text";
import { useDockerRead } from "~/hooks/useDockerRead";
import type { DockerClient } from "~/lib/docker/docker-client";
import type { ConnectionTarget } from "~/lib/ssh/connection-pool";

const MAX_WRAPPED_ROW_COUNT = 3;

export function LogTailSection({
  serverId,
  containerId,
}: {
  serverId: string;
  containerId: string;
}) {
  const { t } = useTranslation();
  const { value: lines, error } = useDockerRead(
    serverId,
    useCallback(
      (client: DockerClient, target: ConnectionTarget) => client.readLogTail(target, containerId),
      [containerId]
    )
  );

  function renderContent() {
    if (!lines && !error) return <LogSkeleton />;
    if (!lines?.length) {
      return (
        <Text variant="secondary" className="p-4">
          {t(error ? "errors.logsUnavailable.title" : "logs.empty.title")}
        </Text>
      );
    }
    return (
      <View className="py-3">
        {lines.map((line, index) => (
          <LogLineText key={index} line={line} numberOfLines={MAX_WRAPPED_ROW_COUNT} />
        ))}
      </View>
    );
  }

  return (
    <Section title={t("docker.detail.logTail")}>
      <Card>{renderContent()}</Card>
    </Section>
  );
}
