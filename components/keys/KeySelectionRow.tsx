import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { ChoiceRow } from "~/components/ui/ChoiceRow";
import { ListCard } from "~/components/ui/ListCard";
import { ListRow } from "~/components/ui/ListRow";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useKey, useKeys } from "~/hooks/useKeys";
import { useOverlays } from "~/hooks/useOverlays";
import type { SshKey } from "~/lib/keys/ssh-key";
import { getKeyRowProps } from "./get-key-row-props";
import { useKeyCreation } from "./useKeyCreation";

interface KeySelectionProps {
  keyId: string | null;
  onChange(keyId: string): void;
}

function KeySelection({ keyId, onChange, onClose }: KeySelectionProps & { onClose(): void }) {
  const { t } = useTranslation();
  const keys = useKeys();

  function selectKey({ id }: SshKey): void {
    onClose();
    onChange(id);
  }

  const { generateAction, importAction } = useKeyCreation(selectKey);

  return (
    <>
      <SheetTitle title={t("keys.choose")} />
      {keys.length > 0 && (
        <ListCard>
          {keys.map((key) => (
            <ChoiceRow
              key={key.id}
              {...getKeyRowProps(key)}
              role="radio"
              isSelected={key.id === keyId}
              onPress={() => selectKey(key)}
            />
          ))}
        </ListCard>
      )}
      <View className="gap-2">
        <Button {...generateAction} variant="tinted" />
        <Button {...importAction} variant="outline" />
      </View>
    </>
  );
}

/** Shows the chosen key. Its sheet can also generate or import one. */
export function KeySelectionRow(props: KeySelectionProps) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const sshKey = useKey(props.keyId);
  const rowProps = sshKey ? getKeyRowProps(sshKey) : { icon: KeyRound, title: t("keys.choose") };

  return (
    <ListRow
      {...rowProps}
      onPress={() => showSheet((closeSheet) => <KeySelection {...props} onClose={closeSheet} />)}
    />
  );
}
