import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/Card";
import { CodeBlock } from "~/components/ui/CodeBlock";
import { Section } from "~/components/ui/Section";
import { Text } from "~/components/ui/Text";
import { buildCreateCommand, containerDraftSchema } from "~/lib/docker/container-draft";
import type { ContainerFormPartProps } from "./container-form-props";

export function CommandPreview({ form, usesSudo }: ContainerFormPartProps & { usesSudo: boolean }) {
  const { t } = useTranslation();
  const draft = containerDraftSchema.safeParse(useWatch({ control: form.control })).data;

  return (
    <Section title={t("docker.create.command")}>
      {draft ? (
        <CodeBlock text={`${usesSudo ? "sudo " : ""}${buildCreateCommand(draft)}`} />
      ) : (
        <Card className="p-4">
          <Text variant="secondary">{t("docker.create.commandHint")}</Text>
        </Card>
      )}
    </Section>
  );
}
