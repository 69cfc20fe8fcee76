import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";
import { useCopyText } from "~/hooks/useCopyText";
import { IconButton } from "./IconButton";

export function CopyButton({ getText, label }: { getText(): string; label?: string }) {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <IconButton
      variant="plain"
      icon={Copy}
      iconSize={18}
      label={label ?? t("common.copy")}
      onPress={() => copyText(getText())}
    />
  );
}
