import PlugZap from "lucide-react-native/icons/plug-zap";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { Notice } from "~/components/ui/Notice";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useFormatters } from "~/hooks/useFormatters";
import type { ServerFormOutput } from "~/lib/servers/server-form";
import type { ServerFormPartProps } from "./server-form-props";

const LOGIN_FIELDS = [
  "host",
  "port",
  "username",
  "authType",
  "password",
  "keyId",
  "passphrase",
  "jumpServerId",
] as const;

interface ConnectionTestProps extends ServerFormPartProps {
  testConnection(formOutput: ServerFormOutput): Promise<number>;
  /** Called after a result has rendered. It must be memoized. */
  onResult(): void;
}

export function ConnectionTest({ form, testConnection, onResult }: ConnectionTestProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { run, isRunning, result: durationMs, error } = useAsyncAction(testConnection);
  const currentLogin = JSON.stringify(useWatch({ control: form.control, name: LOGIN_FIELDS }));
  const [testedLogin, setTestedLogin] = useState<string>();
  const isResultCurrent = testedLogin === currentLogin;

  useEffect(() => {
    if (error || durationMs !== undefined) onResult();
  }, [durationMs, error, onResult]);

  function startTest(formOutput: ServerFormOutput): void {
    setTestedLogin(currentLogin);
    void run(formOutput);
  }

  return (
    <>
      {isResultCurrent && error && <ErrorNotice error={error} />}
      {isResultCurrent && durationMs !== undefined && (
        <Notice
          tone="success"
          title={t("serverForm.test.successTitle")}
          message={t("serverForm.test.successMessage", { duration: formatNumber(durationMs) })}
        />
      )}
      <Button
        variant="outline"
        icon={PlugZap}
        label={t("serverForm.test.action")}
        isBusy={isRunning}
        onPress={form.handleSubmit(startTest)}
      />
    </>
  );
}
