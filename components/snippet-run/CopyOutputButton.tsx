import { useTranslation } from "react-i18next";
import { CopyButton } from "~/components/ui/CopyButton";
import { useTruncationMarker } from "~/hooks/useTruncationMarker";
import { buildPlainText } from "~/lib/snippets/output-text";
import type { RunOutput } from "~/lib/snippets/run-output";

export function CopyOutputButton({
  output,
  serverName,
}: {
  output: RunOutput;
  serverName: string;
}) {
  const { t } = useTranslation();
  const marker = useTruncationMarker(output);

  return (
    <CopyButton
      label={t("snippets.output.copy", { name: serverName })}
      getText={() => buildPlainText(output, marker)}
    />
  );
}
