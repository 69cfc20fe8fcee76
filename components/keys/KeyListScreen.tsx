import { useRouter } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { IconButton } from "~/components/ui/IconButton";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { Screen } from "~/components/ui/Screen";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { useKeys } from "~/hooks/useKeys";
import { useOverlays } from "~/hooks/useOverlays";
import type { SshKey } from "~/lib/keys/ssh-key";
import { getKeyRowProps } from "./get-key-row-props";
import { useKeyCreation } from "./useKeyCreation";

export function KeyListScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { showMenu } = useOverlays();
  const keys = useKeys();
  const openKey = ({ id }: SshKey) => router.navigate(`/keys/${id}`);
  const { generateAction, importAction } = useKeyCreation(openKey);

  return (
    <Screen>
      <NavigationBar title={t("keys.title")}>
        <IconButton
          variant="plain"
          color="primary"
          icon={Plus}
          iconSize={24}
          label={t("keys.add")}
          onPress={() => showMenu({ title: t("keys.add"), items: [generateAction, importAction] })}
        />
      </NavigationBar>
      {keys.length === 0 ? (
        <EmptyState icon={KeyRound} title={t("keys.empty.title")} message={t("keys.empty.message")}>
          <Button {...generateAction} />
          <Button {...importAction} variant="link" />
        </EmptyState>
      ) : (
        <ScrollContent>
          <ListCard>
            {keys.map((key) => (
              <ListRow key={key.id} {...getKeyRowProps(key)} onPress={() => openKey(key)} />
            ))}
          </ListCard>
        </ScrollContent>
      )}
    </Screen>
  );
}
