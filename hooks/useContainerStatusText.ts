import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import type { Container, RoundedDuration } from "~/lib/docker/container";

function formatDuration(
  t: TFunction,
  { unit, count }: RoundedDuration,
  suffix: "" | "Ago"
): string {
  return t(`units.${unit}${suffix}`, { count });
}

/** Returns Docker's status text in the app's language, such as "Up 2 h · healthy". */
export function useContainerStatusText(container: Container, isOomKilled = false): string {
  const { t } = useTranslation();
  const { state, health, exitCode, timeInState } = container;
  const stateText = t(`docker.state.${state}`);

  if (state === "running") {
    const uptimeText =
      timeInState && t("docker.status.up", { duration: formatDuration(t, timeInState, "") });
    return [uptimeText ?? stateText, health && t(`docker.health.${health}`)]
      .filter(Boolean)
      .join(" · ");
  }
  if (exitCode === null) return stateText;

  const reasonText = isOomKilled ? t("docker.status.outOfMemory") : `${stateText} (${exitCode})`;
  return timeInState ? `${reasonText} · ${formatDuration(t, timeInState, "Ago")}` : reasonText;
}
