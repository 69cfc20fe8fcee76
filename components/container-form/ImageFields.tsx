import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/Card";
import { Chip } from "~/components/ui/Chip";
import { ChipRow } from "~/components/ui/ChipRow";
import { FormTextField } from "~/components/ui/FormTextField";
import { Section } from "~/components/ui/Section";
import { useDockerRead } from "~/hooks/useDockerRead";
import type { DockerClient } from "~/lib/docker/docker-client";
import { suggestImages } from "~/lib/docker/images";
import type { ConnectionTarget } from "~/lib/ssh/connection-pool";
import type { ContainerFormPartProps } from "./container-form-props";

function listImages(dockerClient: DockerClient, target: ConnectionTarget): Promise<string[]> {
  return dockerClient.listImages(target);
}

export function ImageFields({ form, serverId }: ContainerFormPartProps & { serverId: string }) {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = form;
  const image = useWatch({ control, name: "image" });
  const suggestions = suggestImages(useDockerRead(serverId, listImages).value ?? [], image);

  return (
    <Section title={t("docker.create.container")}>
      <Card className="gap-3 p-4">
        <FormTextField
          control={control}
          name="image"
          kind="code"
          label={t("docker.create.image")}
          placeholder="nginx:latest"
          onNext={() => setFocus("name")}
        />
        {suggestions.length > 0 && (
          <View
            role="radiogroup"
            aria-label={t("docker.create.suggestions")}
            className="-mx-4 -my-1.5 flex-row"
          >
            <ChipRow>
              {suggestions.map((name) => (
                <Chip
                  key={name}
                  label={name}
                  isSelected={name === image}
                  onPress={() =>
                    setValue("image", name, { shouldDirty: true, shouldValidate: true })
                  }
                />
              ))}
            </ChipRow>
          </View>
        )}
        <FormTextField
          control={control}
          name="name"
          kind="code"
          label={t("serverForm.name")}
          placeholder={t("common.optional")}
          returnKeyType="done"
        />
      </Card>
    </Section>
  );
}
