import { useTranslation } from "react-i18next";
import type { ServerFormPartProps } from "./server-form-props";
import { Card } from "~/components/ui/Card";
import { FormTextField } from "~/components/ui/FormTextField";
import { Section } from "~/components/ui/Section";

export function SignInFields({ form }: ServerFormPartProps) {
  const { t } = useTranslation();

  return (
    <Section title={t("serverForm.signInWith")}>
      <Card className="gap-3 p-4">
        <FormTextField
          control={form.control}
          name="password"
          kind="secret"
          returnKeyType="done"
          label={t("serverForm.password")}
          hint={t("serverForm.passwordHint")}
        />
      </Card>
    </Section>
  );
}
