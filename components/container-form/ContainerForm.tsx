import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useContainerCreation } from "~/hooks/useContainerCreation";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useOverlays } from "~/hooks/useOverlays";
import {
  type ContainerDraft,
  containerDraftSchema,
  EMPTY_CONTAINER_DRAFT,
} from "~/lib/docker/container-draft";
import type { Server } from "~/lib/servers/server";
import { CommandPreview } from "./CommandPreview";
import { CreationOutput } from "./CreationOutput";
import { ImageFields } from "./ImageFields";
import { EnvironmentFields, PortFields, VolumeFields } from "./MappingFields";
import { StartFields } from "./StartFields";

export function ContainerForm({ server }: { server: Server }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, showToast } = useOverlays();
  const form = useForm({
    defaultValues: EMPTY_CONTAINER_DRAFT,
    resolver: zodResolver(containerDraftSchema),
  });
  const { progress, createContainer, cancelCreation } = useContainerCreation(server.id);
  useDiscardGuard(form.formState.isDirty && !progress);

  const submission = useAsyncAction(async (draft: ContainerDraft) => {
    const creation = createContainer(draft);
    await Promise.allSettled([creation]);
    if (navigation.isFocused()) return creation;
    // The command continues after the user leaves, and a toast then reports its outcome.
    return runAction(() => creation.then(() => showToast(t("docker.create.finished"))));
  });

  return (
    <>
      <NavigationBar title={t("docker.create.title")} subtitle={server.name}>
        {!progress && (
          <Button
            variant="link"
            size="compact"
            label={t("docker.create.submit")}
            onPress={() => runAction(form.handleSubmit(submission.run))}
          />
        )}
      </NavigationBar>
      {progress ? (
        <CreationOutput progress={progress} onCancel={cancelCreation} />
      ) : (
        <ScrollContent>
          {submission.error && <ErrorNotice error={submission.error} />}
          <ImageFields form={form} serverId={server.id} />
          <PortFields form={form} />
          <EnvironmentFields form={form} />
          <VolumeFields form={form} />
          <StartFields form={form} />
          <CommandPreview form={form} usesSudo={server.usesSudoForDocker} />
        </ScrollContent>
      )}
    </>
  );
}
