import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ServerRemedyButton } from "~/components/servers/ServerRemedyButton";
import { Button } from "~/components/ui/Button";
import { ErrorDetails } from "~/components/ui/ErrorDetails";
import { NOTICE_BUTTON_PROPS } from "~/components/ui/Notice";
import { Text } from "~/components/ui/Text";
import { useErrorText } from "~/hooks/useErrorText";
import { AppError } from "~/lib/errors/app-error";
import type { Server } from "~/lib/servers/server";
import { hasSudoPasswordError } from "~/lib/snippets/output-text";
import type { RunOutput } from "~/lib/snippets/run-output";
import { getResultCategory, type ServerResult } from "~/lib/snippets/snippet-run";
import { type ColorName, getTintColor } from "~/lib/theme";

interface NoteProps {
  color: ColorName;
  title: string;
  message: string;
  children?: ReactNode;
}

function Note({ color, title, message, children }: NoteProps) {
  return (
    <View
      className="gap-0.5 border-t border-border px-4 py-3"
      style={{ backgroundColor: getTintColor(color, 0.06) }}
    >
      <Text variant="control" color={color}>
        {title}
      </Text>
      <Text variant="secondary">{message}</Text>
      {children}
    </View>
  );
}

interface ResultNoteProps {
  snippetId: string;
  server: Server;
  result: ServerResult;
  output: RunOutput | undefined;
}

/** Explains a command that did not start, an unknown outcome, or a sudo that needs a password. */
export function ResultNote({ snippetId, server, result, output }: ResultNoteProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const getErrorText = useErrorText();
  const { error, status } = result;

  if (error) {
    const { details, ...text } = getErrorText(
      new AppError(error.code, error.message, error.options)
    );
    return (
      <Note color="destructive" {...text}>
        {server.status === "authFailed" && (
          <ServerRemedyButton {...NOTICE_BUTTON_PROPS} server={server} />
        )}
        <ErrorDetails details={details} />
      </Note>
    );
  }

  if (getResultCategory(result) === "unknown") {
    const message = t(`snippets.unknown.${status === "exited" ? "noExitCode" : "disconnected"}`);
    return <Note color="warning" title={t("errors.outcomeUnknown.title")} message={message} />;
  }

  if (status !== "exited" || !output || !hasSudoPasswordError(output)) return null;
  return (
    <Note
      color="warning"
      title={t("errors.sudoPasswordRequired.title")}
      message={t("snippets.sudoHint", { setting: t("snippets.form.sudo") })}
    >
      <Button
        {...NOTICE_BUTTON_PROPS}
        label={t("snippets.edit")}
        onPress={() => router.navigate(`/snippets/${snippetId}/edit`)}
      />
    </Note>
  );
}
