import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { type PinEditMode, PinEditor } from "~/components/lock/PinEditor";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { Screen } from "~/components/ui/Screen";

export function PinScreen({ mode }: { mode: PinEditMode }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen>
      <NavigationBar title={t(`pin.modes.${mode}`)} />
      <PinEditor mode={mode} onDone={router.back} />
    </Screen>
  );
}
