import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PollIntervalRow } from "~/components/servers/PollIntervalRow";
import { ListCard } from "~/components/ui/ListCard";
import { Section } from "~/components/ui/Section";
import { JumpHostRow } from "./JumpHostRow";
import { StartupCommandRow } from "./StartupCommandRow";
import { TagsRow } from "./TagsRow";
import type { ServerFormPartProps } from "./server-form-props";

interface OptionFieldsProps extends ServerFormPartProps {
  savedServerId: string | undefined;
}

export function OptionFields({ form: { control }, savedServerId }: OptionFieldsProps) {
  const { t } = useTranslation();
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
        <JumpHostRow
          serverId={savedServerId}
          jumpServerId={jumpServerId.value}
          onChange={jumpServerId.onChange}
        />
        <StartupCommandRow command={startupCommand.value} onChange={startupCommand.onChange} />
      </ListCard>
    </Section>
  );
}
