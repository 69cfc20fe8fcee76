import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { Section } from "~/components/ui/Section";
import { SwitchRow } from "~/components/ui/SwitchRow";
import { useOverlays } from "~/hooks/useOverlays";
import { RESTART_POLICIES } from "~/lib/docker/container-draft";
import type { ContainerFormPartProps } from "./container-form-props";

export function StartFields({ form: { control } }: ContainerFormPartProps) {
  const { t } = useTranslation();
  const { showSelection } = useOverlays();
  const restart = useController({ control, name: "restart" }).field;
  const startNow = useController({ control, name: "startNow" }).field;

  function selectRestartPolicy(): void {
    showSelection({
      title: t("docker.restartPolicy"),
      options: RESTART_POLICIES.map((value) => ({
        value,
        label: value,
        description: t(`docker.create.policies.${value}`),
      })),
      selectedValue: restart.value,
      onSelect: restart.onChange,
    });
  }

  return (
    <Section title={t("serverForm.options")}>
      <ListCard>
        <ListRow
          title={t("docker.restartPolicy")}
          value={restart.value}
          onPress={selectRestartPolicy}
        />
        <SwitchRow
          title={t("docker.create.startNow")}
          isOn={startNow.value}
          onChange={startNow.onChange}
        />
      </ListCard>
    </Section>
  );
}
