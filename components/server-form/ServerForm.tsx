import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useCallback, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Button } from "~/components/ui/Button";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useOverlays } from "~/hooks/useOverlays";
import { useServerDeletion } from "~/hooks/useServerDeletion";
import { useServices } from "~/hooks/useServices";
import type { Server } from "~/lib/servers/server";
import {
  type ServerFormInput,
  type ServerFormOutput,
  serverFormSchema,
} from "~/lib/servers/server-form";
import { createServerDraft } from "~/stores/servers/create-server-draft";
import { ConnectionFields } from "./ConnectionFields";
import { ConnectionTest } from "./ConnectionTest";
import { OptionFields } from "./OptionFields";
import { SignInFields } from "./SignInFields";

interface ServerFormProps {
  title: string;
  savedServer: Server | undefined;
  initialValues: ServerFormInput;
}

export function ServerForm({ title, savedServer, initialValues }: ServerFormProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const { runAction } = useOverlays();
  const confirmAndDeleteServer = useServerDeletion();
  const [draft] = useState(() => createServerDraft(services, savedServer?.id));
  const form = useForm({ defaultValues: initialValues, resolver: zodResolver(serverFormSchema) });
  const allowExit = useDiscardGuard(form.formState.isDirty);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToEnd = useCallback(() => scrollViewRef.current?.scrollToEnd(), []);

  function returnToDashboard(): void {
    allowExit();
    router.dismissTo("/");
  }

  async function saveServer(formOutput: ServerFormOutput): Promise<void> {
    await draft.saveServer(formOutput);
    returnToDashboard();
  }

  async function deleteServer(server: Server): Promise<void> {
    if (await confirmAndDeleteServer(server)) returnToDashboard();
  }

  return (
    <>
      <NavigationBar title={title}>
        <Button
          variant="link"
          size="compact"
          label={t("common.save")}
          isBusy={form.formState.isSubmitting}
          onPress={() => runAction(form.handleSubmit(saveServer))}
        />
      </NavigationBar>
      <ScrollContent ref={scrollViewRef}>
        <ConnectionFields form={form} />
        <SignInFields form={form} />
        <OptionFields form={form} savedServerId={savedServer?.id} />
        <ConnectionTest form={form} testConnection={draft.testConnection} onResult={scrollToEnd} />
        {savedServer && (
          <Button
            variant="linkDestructive"
            icon={Trash}
            label={t("servers.delete.action")}
            onPress={() => runAction(() => deleteServer(savedServer))}
          />
        )}
      </ScrollContent>
    </>
  );
}
