import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { describeError } from "~/lib/errors/describe-error";

/** Returns the function that maps any thrown value to a translated title and message. */
export function useErrorText() {
  const { t } = useTranslation();
  return useCallback((error: unknown) => describeError(error, t, Platform.OS), [t]);
}
