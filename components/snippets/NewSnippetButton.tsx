import { useRouter } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { IconButton } from "~/components/ui/IconButton";

interface NewSnippetButtonProps {
  isIconOnly?: boolean;
  onNavigate?(): void;
}

export function NewSnippetButton({ isIconOnly = false, onNavigate }: NewSnippetButtonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const Control = isIconOnly ? IconButton : Button;

  function openForm(): void {
    onNavigate?.();
    router.navigate("/snippets/new");
  }

  return <Control variant="primary" icon={Plus} label={t("snippets.new")} onPress={openForm} />;
}
