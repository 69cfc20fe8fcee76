import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { OptionalServerRow } from "~/components/servers/OptionalServerRow";
import { ListCard } from "~/components/ui/ListCard";
import { Section } from "~/components/ui/Section";
import { SwitchRow } from "~/components/ui/SwitchRow";
import { useServers } from "~/hooks/useServers";
import type { SnippetSettings } from "~/lib/snippets/snippet";

export function RunOptionFields({ control }: { control: Control<SnippetSettings> }) {
  const { t } = useTranslation();
  const servers = useServers();
  const defaultServerId = useController({ control, name: "defaultServerId" }).field;
  const confirm = useController({ control, name: "confirm" }).field;
  const usesSudo = useController({ control, name: "usesSudo" }).field;

  return (
    <Section title={t("serverForm.options")}>
      <ListCard>
        <OptionalServerRow
          title={t("snippets.form.defaultServer")}
          noServerLabel={t("snippets.noDefaultServer")}
          serverId={defaultServerId.value}
          listOptions={() => servers}
          onChange={defaultServerId.onChange}
        />
        <SwitchRow
          title={t("snippets.form.confirm")}
          subtitle={t("snippets.form.confirmHint")}
          isOn={confirm.value}
          onChange={confirm.onChange}
        />
        <SwitchRow
          title={t("snippets.form.sudo")}
          subtitle={t("snippets.form.sudoHint")}
          isOn={usesSudo.value}
          onChange={usesSudo.onChange}
        />
      </ListCard>
    </Section>
  );
}
