import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TagsRow } from "./TagsRow";
import type { ServerFormPartProps } from "./server-form-props";
import { PollIntervalRow } from "~/components/servers/PollIntervalRow";
import { ListCard } from "~/components/ui/ListCard";
import { Section } from "~/components/ui/Section";

export function OptionFields({ form: { control } }: ServerFormPartProps) {
  const { t } = useTranslation();
  const tags = useController({ control, name: "tags" }).field;
  const pollSec = useController({ control, name: "pollSec" }).field;

  return (
    <Section title={t("serverForm.options")}>
      <ListCard>
        <TagsRow tags={tags.value} onChange={tags.onChange} />
        <PollIntervalRow
          pollSec={Number(pollSec.value)}
          onChange={(value) => pollSec.onChange(String(value))}
        />
      </ListCard>
    </Section>
  );
}
