import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeySelectionRow } from "~/components/keys/KeySelectionRow";
import { Card } from "~/components/ui/Card";
import { FieldError } from "~/components/ui/FieldError";
import { FormTextField } from "~/components/ui/FormTextField";
import { Section } from "~/components/ui/Section";
import { SegmentedControl } from "~/components/ui/SegmentedControl";
import type { ServerFormPartProps } from "./server-form-props";

function KeyFields({ form: { control, setValue } }: ServerFormPartProps) {
  const { t } = useTranslation();
  const { field: keyId, fieldState } = useController({ control, name: "keyId" });

  function selectKey(selectedKeyId: string): void {
    if (selectedKeyId !== keyId.value) setValue("passphrase", "");
    keyId.onChange(selectedKeyId);
  }

  return (
    <>
      <View className="-mx-4 -my-1">
        <KeySelectionRow keyId={keyId.value} onChange={selectKey} />
      </View>
      <FieldError message={fieldState.error?.message} />
      {keyId.value !== null && (
        <FormTextField
          control={control}
          name="passphrase"
          kind="secret"
          returnKeyType="done"
          label={t("prompts.passphrase.label")}
          placeholder={t("common.optional")}
          hint={t("serverForm.passphraseHint")}
        />
      )}
    </>
  );
}

export function SignInFields({ form }: ServerFormPartProps) {
  const { t } = useTranslation();
  const authType = useController({ control: form.control, name: "authType" }).field;

  return (
    <Section title={t("serverForm.signInWith")}>
      <Card className="gap-3 p-4">
        <SegmentedControl
          options={[
            { value: "password", label: t("serverForm.password") },
            { value: "key", label: t("serverForm.key") },
          ]}
          selectedValue={authType.value}
          onChange={authType.onChange}
        />
        {authType.value === "key" ? (
          <KeyFields form={form} />
        ) : (
          <FormTextField
            control={form.control}
            name="password"
            kind="secret"
            returnKeyType="done"
            label={t("serverForm.password")}
            hint={t("serverForm.passwordHint")}
          />
        )}
      </Card>
    </Section>
  );
}
