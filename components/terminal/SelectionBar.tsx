import Copy from "lucide-react-native/icons/copy";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { IconButton } from "~/components/ui/IconButton";
import type { TerminalView } from "~/stores/terminal/terminal-view";

export function SelectionBar({ view }: { view: TerminalView }) {
  const { t } = useTranslation();

  return (
    <>
      <View className="grow pl-2.5">
        <IconButton
          icon={X}
          label={t("common.cancel")}
          onPress={() => view.postMessage({ type: "clearSelection" })}
        />
      </View>
      <Button
        variant="link"
        size="small"
        className="shrink"
        label={t("terminal.selectAll")}
        onPress={() => view.postMessage({ type: "selectAll" })}
      />
      <Button
        size="small"
        icon={Copy}
        label={t("common.copy")}
        onPress={() => view.postMessage({ type: "copySelection" })}
      />
    </>
  );
}
