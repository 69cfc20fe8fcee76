import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { ListRow } from "~/components/ui/ListRow";
import { SwitchRow } from "~/components/ui/SwitchRow";
import { TextField } from "~/components/ui/TextField";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import { useOverlays } from "~/hooks/useOverlays";
import { startupCommandField, TMUX_STARTUP_COMMAND } from "~/lib/servers/server-form";
import { getValidationMessage } from "~/lib/validation/fields";

interface StartupCommandRowProps {
  command: string;
  onChange(command: string): void;
}

function StartupCommandEditor(props: StartupCommandRowProps & { onClose(): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(props.command);
  const error = getValidationMessage(startupCommandField, text);

  function applyText(newText: string): void {
    setText(newText);
    if (!getValidationMessage(startupCommandField, newText)) props.onChange(newText);
  }

  return (
    <>
      <SheetTitle
        title={t("serverForm.startup.title")}
        subtitle={t("serverForm.startup.message")}
      />
      <Card>
        <SwitchRow
          title={t("serverForm.startup.tmux")}
          subtitle={t("serverForm.startup.tmuxHint")}
          isOn={text === TMUX_STARTUP_COMMAND}
          onChange={(isOn) => applyText(isOn ? TMUX_STARTUP_COMMAND : "")}
        />
      </Card>
      <TextField
        kind="code"
        label={t("serverForm.startup.label")}
        placeholder={t("common.optional")}
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={applyText}
      />
      <Button label={t("common.done")} isDisabled={error !== undefined} onPress={props.onClose} />
    </>
  );
}

export function StartupCommandRow(props: StartupCommandRowProps) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const summary = props.command === TMUX_STARTUP_COMMAND ? "tmux" : props.command.trim();

  return (
    <ListRow
      title={t("serverForm.startup.title")}
      value={summary || t("common.none")}
      onPress={() =>
        showSheet((closeSheet) => <StartupCommandEditor {...props} onClose={closeSheet} />)
      }
    />
  );
}
