import { useRouter } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { IconButton } from "~/components/ui/IconButton";

export function AddServerButton({ isIconOnly = false }: { isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const Control = isIconOnly ? IconButton : Button;

  return (
    <Control
      variant="primary"
      icon={Plus}
      label={t("servers.add")}
      onPress={() => router.navigate("/servers/new")}
    />
  );
}
