import { Controller, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SwitchRow } from "~/components/ui/SwitchRow";
import { MappingRow } from "./MappingRow";
import { MappingSection } from "./MappingSection";
import type { ContainerFormPartProps } from "./container-form-props";

export function PortFields({ form }: ContainerFormPartProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "ports" });

  return (
    <MappingSection
      title={t("docker.ports")}
      addLabel={t("docker.create.addPort")}
      onAdd={() => append({ host: "", container: "", isLoopbackOnly: false })}
    >
      {fields.map(({ id }, index) => (
        <MappingRow
          key={id}
          form={form}
          isNumeric
          first={{
            name: `ports.${index}.host`,
            label: t("docker.create.hostPort"),
            placeholder: "8080",
          }}
          second={{
            name: `ports.${index}.container`,
            label: t("docker.create.containerPort"),
            placeholder: "80",
          }}
          removeLabel={t("docker.create.removePort")}
          onRemove={() => remove(index)}
        >
          <Controller
            control={form.control}
            name={`ports.${index}.isLoopbackOnly`}
            render={({ field }) => (
              <View className="-mt-3 pb-1">
                <SwitchRow
                  title={t("docker.create.loopback.title")}
                  subtitle={t(
                    field.value ? "docker.create.loopback.on" : "docker.create.loopback.off"
                  )}
                  isOn={field.value}
                  onChange={field.onChange}
                />
              </View>
            )}
          />
        </MappingRow>
      ))}
    </MappingSection>
  );
}

export function EnvironmentFields({ form }: ContainerFormPartProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "env" });

  return (
    <MappingSection
      title={t("docker.environment")}
      addLabel={t("docker.create.addVariable")}
      onAdd={() => append({ key: "", value: "" })}
    >
      {fields.map(({ id }, index) => (
        <MappingRow
          key={id}
          form={form}
          first={{
            name: `env.${index}.key`,
            label: t("docker.create.variable"),
            placeholder: "TZ",
          }}
          second={{ name: `env.${index}.value`, label: t("docker.create.value") }}
          removeLabel={t("docker.create.removeVariable")}
          onRemove={() => remove(index)}
        />
      ))}
    </MappingSection>
  );
}

export function VolumeFields({ form }: ContainerFormPartProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "volumes" });

  return (
    <MappingSection
      title={t("docker.create.volumes")}
      addLabel={t("docker.create.addVolume")}
      onAdd={() => append({ host: "", container: "" })}
    >
      {fields.map(({ id }, index) => (
        <MappingRow
          key={id}
          form={form}
          first={{
            name: `volumes.${index}.host`,
            label: t("docker.create.hostPath"),
            placeholder: "/srv/data",
          }}
          second={{
            name: `volumes.${index}.container`,
            label: t("docker.create.containerPath"),
            placeholder: "/data",
          }}
          removeLabel={t("docker.create.removeVolume")}
          onRemove={() => remove(index)}
        />
      ))}
    </MappingSection>
  );
}
