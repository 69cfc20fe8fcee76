import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { OptionalServerRow } from "~/components/servers/OptionalServerRow";
import { PollIntervalRow } from "~/components/servers/PollIntervalRow";
import { ListCard } from "~/components/ui/ListCard";
import { Section } from "~/components/ui/Section";
import { useServers } from "~/hooks/useServers";
import { listJumpHostOptions } from "~/lib/servers/jump-hosts";
import { StartupCommandRow } from "./StartupCommandRow";
import { TagsRow } from "./TagsRow";
import type { ServerFormPartProps } from "./server-form-props";

interface OptionFieldsProps extends ServerFormPartProps {
  savedServerId: string | undefined;
}

export function OptionFields({ form: { control }, savedServerId }: OptionFieldsProps) {
  const { t } = useTranslation();
  const servers = useServers();
  const tags = useController({ control, name: "tags" }).field;
  const pollSec = useController({ control, name: "pollSec" }).field;
  const jumpServerId = useController({ control, name: "jumpServerId" }).field;
  const startupCommand = useController({ control, name: "startupCommand" }).field;

  return (
    <Section title={t("serverForm.options")}>
      <ListCard>
        <TagsRow tags={tags.value} onChange={tags.onChange} />
        <PollIntervalRow
          pollSec={Number(pollSec.value)}
          onChange={(value) => pollSec.onChange(String(value))}
        />
        <OptionalServerRow
          title={t("serverForm.jumpHost.title")}
          description={t("serverForm.jumpHost.message")}
          noServerLabel={t("serverForm.jumpHost.direct")}
          serverId={jumpServerId.value}
          listOptions={() => listJumpHostOptions(servers, savedServerId)}
          onChange={jumpServerId.onChange}
        />
        <StartupCommandRow command={startupCommand.value} onChange={startupCommand.onChange} />
      </ListCard>
    </Section>
  );
}
