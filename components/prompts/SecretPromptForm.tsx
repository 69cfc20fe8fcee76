import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/Button";
import { FieldError } from "~/components/ui/FieldError";
import { Text } from "~/components/ui/Text";
import { TextField } from "~/components/ui/TextField";
import { SheetActions } from "~/components/ui/overlays/SheetActions";
import { SheetTitle } from "~/components/ui/overlays/SheetTitle";
import type { SecretPrompt } from "~/stores/prompt-store";

export function SecretPromptForm({ prompt }: { prompt: SecretPrompt }) {
  const { t } = useTranslation();
  const { kind, challenge } = prompt;
  const labels = challenge?.prompts ?? [t(`prompts.${kind}.label`)];
  const [answers, setAnswers] = useState(labels.map(() => ""));
  // A server's own prompt can expect an empty answer, as for a push confirmation.
  const canSubmit = challenge !== undefined || answers.every(Boolean);

  function submitAnswers(): void {
    if (canSubmit) prompt.resolve(answers);
  }

  function setAnswer(answerIndex: number, text: string): void {
    setAnswers(answers.map((answer, index) => (index === answerIndex ? text : answer)));
  }

  return (
    <>
      <SheetTitle
        title={t(`prompts.${kind}.title`, { name: prompt.subjectName })}
        subtitle={t(`prompts.${kind}.message`)}
      />
      {challenge?.instructions ? (
        <Text variant="monoCaption">{challenge.instructions.trim()}</Text>
      ) : null}
      {labels.map((label, index) => (
        <TextField
          key={index}
          kind="secret"
          label={label.trim() || t(`prompts.${kind}.label`)}
          autoFocus={index === 0}
          autoComplete={challenge ? "one-time-code" : "off"}
          returnKeyType="go"
          value={answers[index]}
          onChangeText={(text) => setAnswer(index, text)}
          onSubmitEditing={index === labels.length - 1 ? submitAnswers : undefined}
        />
      ))}
      {prompt.isRetry && <FieldError message={t("prompts.rejected")} />}
      <SheetActions onCancel={() => prompt.resolve(null)}>
        <Button label={t("common.continue")} isDisabled={!canSubmit} onPress={submitAnswers} />
      </SheetActions>
    </>
  );
}
