import Clock from "lucide-react-native/icons/clock";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Network from "lucide-react-native/icons/network";
import Plus from "lucide-react-native/icons/plus";
import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Headline } from "~/components/ui/Headline";
import { Icon } from "~/components/ui/Icon";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { Section } from "~/components/ui/Section";
import { useOverlays } from "~/hooks/useOverlays";
import { useServices } from "~/hooks/useServices";
import { DEFAULT_SNIPPET_SETTINGS, type Snippet } from "~/lib/snippets/snippet";
import type { SnippetTemplate } from "~/lib/snippets/templates";
import { NewSnippetButton } from "./NewSnippetButton";
import { SnippetRow } from "./SnippetRow";

const TEMPLATE_ICONS = {
  uptime: { icon: Clock, iconColor: "memory" },
  diskUsage: { icon: HardDrive, iconColor: "disk" },
  listeningPorts: { icon: Network, iconColor: "rx" },
} as const;

interface TemplateOfferProps {
  /** The templates that the user has already added. */
  snippets: Snippet[];
  templates: SnippetTemplate[];
}

/** The empty state, and the templates to add with one tap. */
export function TemplateOffer({ snippets, templates }: TemplateOfferProps) {
  const { t } = useTranslation();
  const { runAction } = useOverlays();
  const { saveSnippet } = useServices().snippetStore.getState();

  function renderTemplate({ name, command }: SnippetTemplate) {
    const title = t(`snippets.templates.${name}`);
    return (
      <ListRow
        key={name}
        {...TEMPLATE_ICONS[name]}
        aria-label={t("snippets.templates.add", { title })}
        title={title}
        subtitle={command}
        isSubtitleMonospace
        hasChevron={false}
        trailing={<Icon icon={Plus} color="primary" />}
        onPress={() =>
          runAction(() => saveSnippet({ ...DEFAULT_SNIPPET_SETTINGS, title, command }))
        }
      />
    );
  }

  return (
    <ScrollContent>
      {snippets.length > 0 ? (
        <ListCard>
          {snippets.map((snippet) => (
            <SnippetRow key={snippet.id} snippet={snippet} />
          ))}
        </ListCard>
      ) : (
        <View className="max-w-[320px] gap-6 self-center py-8">
          <Headline
            icon={Zap}
            title={t("snippets.empty.title")}
            message={t("snippets.empty.message")}
          />
          <View className="min-w-[220px] self-center">
            <NewSnippetButton />
          </View>
        </View>
      )}
      <Section title={t("snippets.templates.title")}>
        <ListCard>{templates.map(renderTemplate)}</ListCard>
      </Section>
    </ScrollContent>
  );
}
