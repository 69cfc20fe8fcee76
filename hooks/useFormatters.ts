import { useTranslation } from "react-i18next";
import type { Formatters } from "~/lib/i18n/create-formatters";
import { useServices } from "./useServices";

/** Returns the number, size and duration formatters, and re-renders when the language changes. */
export function useFormatters(): Formatters {
  useTranslation();
  return useServices().formatters;
}
