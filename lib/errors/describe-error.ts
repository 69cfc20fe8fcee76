import type { TFunction } from "i18next";
import { convertToAppError } from "./app-error";

interface ErrorText {
  title: string;
  /** What to do about it. */
  message: string;
  /** The untranslated technical text. */
  details: string;
}

export function describeError(error: unknown, t: TFunction, platform: string): ErrorText {
  const { code, message: details, options } = convertToAppError(error);
  // iOS reports a denied Local Network permission as "No route to host".
  const textCode = code === "noRouteToHost" && platform === "ios" ? "localNetworkDenied" : code;
  const translationOptions = { replace: options.values ?? {} };

  const title = t(`errors.${textCode}.title`, translationOptions);
  const message = t(`errors.${textCode}.message`, translationOptions);
  if (!options.jumpHost) return { title, message, details };

  return {
    title: t("common.jumpHostError", { name: options.jumpHost.name, title }),
    message,
    details,
  };
}
