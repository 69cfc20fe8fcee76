import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { Button } from "~/components/ui/Button";
import { ListCard } from "~/components/ui/ListCard";
import { Section } from "~/components/ui/Section";
import { MAX_MAPPING_COUNT } from "~/lib/docker/container-draft";

interface MappingSectionProps {
  title: string;
  addLabel: string;
  onAdd(): void;
  /** One element for each row. */
  children: ReactElement[];
}

export function MappingSection({ title, addLabel, onAdd, children }: MappingSectionProps) {
  return (
    <Section title={title}>
      <ListCard>
        {children}
        <Button
          variant="link"
          icon={Plus}
          label={addLabel}
          isDisabled={children.length >= MAX_MAPPING_COUNT}
          className="justify-start px-4"
          onPress={onAdd}
        />
      </ListCard>
    </Section>
  );
}
