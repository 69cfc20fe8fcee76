import Activity from "lucide-react-native/icons/activity";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIdentity } from "~/components/root/AppIdentity";
import { LanguageRow } from "~/components/settings/LanguageRow";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { ListRow } from "~/components/ui/ListRow";
import { StepLayout } from "./StepLayout";

const FEATURES = [
  { name: "monitor", icon: Activity, color: "primary" },
  { name: "fix", icon: SquareTerminal, color: "memory" },
  { name: "privacy", icon: ShieldCheck, color: "success" },
] as const;

export function WelcomeStep({ onContinue }: { onContinue(): void }) {
  const { t } = useTranslation();

  return (
    <StepLayout
      action={
        <>
          <Card className="mb-1">
            <LanguageRow />
          </Card>
          <Button label={t("common.continue")} onPress={onContinue} />
        </>
      }
    >
      <AppIdentity caption={t("firstRun.tagline")} />
      <View className="w-[320px] gap-1 self-center">
        {FEATURES.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`firstRun.features.${name}.title`)}
            subtitle={t(`firstRun.features.${name}.message`)}
          />
        ))}
      </View>
    </StepLayout>
  );
}
