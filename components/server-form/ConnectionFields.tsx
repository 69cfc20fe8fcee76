import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/Card";
import { FieldError } from "~/components/ui/FieldError";
import { FormTextField } from "~/components/ui/FormTextField";
import { Section } from "~/components/ui/Section";
import { parseSshAddress } from "~/lib/servers/parse-ssh-address";
import type { ServerFormPartProps } from "./server-form-props";

export function ConnectionFields({ form }: ServerFormPartProps) {
  const { t } = useTranslation();
  const { control, getValues, setFocus, setValue } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const hasPasswordField = useWatch({ control, name: "authType" }) === "password";
  const updateOptions = { shouldDirty: true, shouldValidate: isSubmitted };

  function applyAddress(text: string): void {
    const { host, port, username } = parseSshAddress(text);
    setValue("host", host, updateOptions);
    if (port) setValue("port", port, updateOptions);
    if (username) setValue("username", username, updateOptions);
  }

  function handleHostChange(text: string): void {
    const isPaste = Math.abs(text.length - getValues("host").length) > 1;
    if (isPaste) applyAddress(text);
    else setValue("host", text, updateOptions);
  }

  return (
    <Section title={t("serverForm.connection")}>
      <Card className="gap-3 p-4">
        <FormTextField
          control={control}
          name="name"
          kind="verbatim"
          label={t("serverForm.name")}
          placeholder={t("common.optional")}
          onNext={() => setFocus("host")}
        />
        <View className="gap-1.5">
          <View className="flex-row gap-3">
            <FormTextField
              control={control}
              name="host"
              kind="code"
              label={t("serverForm.host")}
              placeholder="example.com"
              className="flex-1"
              isErrorTextHidden
              onChangeText={handleHostChange}
              onBlur={() => applyAddress(getValues("host"))}
              onNext={() => setFocus("username")}
            />
            <FormTextField
              control={control}
              name="port"
              kind="code"
              keyboardType="number-pad"
              label={t("serverForm.port")}
              className="w-[28%] min-w-[88px]"
              isErrorTextHidden
              onNext={() => setFocus("username")}
            />
          </View>
          <FieldError message={errors.host?.message} />
          <FieldError message={errors.port?.message} />
        </View>
        <FormTextField
          control={control}
          name="username"
          kind="code"
          label={t("serverForm.username")}
          onNext={hasPasswordField ? () => setFocus("password") : undefined}
        />
      </Card>
    </Section>
  );
}
