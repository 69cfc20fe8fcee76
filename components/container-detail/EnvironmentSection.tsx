import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { DetailRow } from "~/components/ui/DetailRow";
import { ListCard } from "~/components/ui/ListCard";
import { Section } from "~/components/ui/Section";
import type { Inspection } from "~/lib/docker/parse-inspection";

/** Its length is fixed, so that it reveals nothing about the value. */
const MASKED_VALUE = "••••••••";

export function EnvironmentSection({ variables }: { variables: Inspection["env"] }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  if (variables.length === 0) return null;

  return (
    <Section
      title={t("docker.environment")}
      trailing={
        <Button
          variant="link"
          size="small"
          label={t(isRevealed ? "docker.detail.hideValues" : "docker.detail.showValues")}
          className="-my-2 px-0"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    >
      <ListCard>
        {variables.map(({ key, value }, index) => (
          <DetailRow
            key={index}
            isLabelMonospace
            label={key}
            value={isRevealed ? value : MASKED_VALUE}
          />
        ))}
      </ListCard>
    </Section>
  );
}
