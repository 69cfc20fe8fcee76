import type { i18n as I18n } from "i18next";

const DATE_STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  day: { month: "short", day: "numeric" },
  date: { year: "numeric", month: "short", day: "numeric" },
  full: { year: "numeric", month: "short", day: "numeric", hour: "numeric", minute: "2-digit" },
} as const;

/** Each formatter takes milliseconds since the epoch, and follows the current language of `i18n`. */
export function createDateFormatter(i18n: I18n) {
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatInStyle(time: number, style: keyof typeof DATE_STYLES): string {
    // A format keeps the time zone in which it was constructed.
    const cacheKey = `${i18n.language} ${style} ${new Date().getTimezoneOffset()}`;
    const dateFormat =
      dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(i18n.language, DATE_STYLES[style]);
    dateFormats.set(cacheKey, dateFormat);
    return dateFormat.format(time);
  }

  return {
    formatDateTime: (time: number) => formatInStyle(time, "full"),

    /** "Today, 9:14 AM", "Jan 6" in the current year, or "Dec 18, 2026". */
    formatShortDate(time: number): string {
      const [date, today] = [new Date(time), new Date()];
      if (date.getFullYear() !== today.getFullYear()) return formatInStyle(time, "date");
      if (date.toDateString() !== today.toDateString()) return formatInStyle(time, "day");
      return i18n.t("units.today", { time: formatInStyle(time, "time") });
    },
  };
}
