import { useTranslation } from "react-i18next";
import type { RunOutput } from "~/lib/snippets/run-output";
import { useFormatters } from "./useFormatters";

/** Returns the line that stands for the omitted middle of `output`. */
export function useTruncationMarker(output: RunOutput): string {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return t("snippets.output.truncated", { size: formatBytes(output.omittedByteCount) });
}
