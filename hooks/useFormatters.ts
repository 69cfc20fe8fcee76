import { useTranslation } from "react-i18next";
import { useServices } from "./useServices";
import type { Formatters } from "~/lib/i18n/create-formatters";

/** Returns the number, size and duration formatters, and re-renders when the language changes. */
export function useFormatters(): Formatters {
  useTranslation();
  return useServices().formatters;
}
