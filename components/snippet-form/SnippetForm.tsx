import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { FormTextField } from "~/components/ui/FormTextField";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { snippetFormSchema, type SnippetSettings } from "~/lib/snippets/snippet";
import { RunOptionFields } from "./RunOptionFields";

interface SnippetFormProps {
  /** Undefined for a snippet that is not saved yet. */
  snippetId?: string;
  initialValues: SnippetSettings;
}

export function SnippetForm({ snippetId, initialValues }: SnippetFormProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { snippetStore } = useServices();
  const { runAction } = useOverlays();
  // One id for the life of the form, so that a double tap on "Save" adds one snippet.
  const [savedId] = useState(() => snippetId ?? crypto.randomUUID());
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(snippetFormSchema),
  });
  const allowExit = useDiscardGuard(formState.isDirty);

  function saveSnippet(settings: SnippetSettings): void {
    snippetStore.getState().saveSnippet(settings, savedId);
    allowExit();
    router.back();
  }

  return (
    <>
      <NavigationBar title={t(snippetId ? "snippets.edit" : "snippets.new")}>
        <Button
          variant="link"
          size="compact"
          label={t("common.save")}
          onPress={() => runAction(handleSubmit(saveSnippet))}
        />
      </NavigationBar>
      <ScrollContent>
        <Card className="gap-3 p-4">
          <FormTextField
            control={control}
            name="title"
            label={t("snippets.form.title")}
            placeholder={t("snippets.templates.diskUsage")}
            onNext={() => setFocus("command")}
          />
          <FormTextField
            control={control}
            name="command"
            kind="code"
            multiline
            label={t("snippets.form.command")}
            placeholder="df -h"
            hint={t("snippets.form.commandHint")}
            inputClassName="h-44 text-[13px]"
          />
        </Card>
        <RunOptionFields control={control} />
      </ScrollContent>
    </>
  );
}
