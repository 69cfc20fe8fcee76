import type { i18n as I18n } from "i18next";
import { BYTES_PER_KILOBYTE } from "~/lib/byte-units";

/** Shown in place of a value that is not known. */
export const MISSING_VALUE = "–";

const BYTE_UNITS = ["byte", "kilobyte", "megabyte", "gigabyte", "terabyte"] as const;

const DURATION_UNITS = [
  { name: "day", seconds: 86_400 },
  { name: "hour", seconds: 3_600 },
  { name: "minute", seconds: 60 },
] as const;

export type Formatters = ReturnType<typeof createFormatters>;

/** Returns the smallest unit in which `byteCount` has at most three digits. */
export function selectByteUnit(byteCount: number) {
  const index = BYTE_UNITS.findIndex((_, power) => byteCount / BYTES_PER_KILOBYTE ** power < 999.5);
  const name = BYTE_UNITS[index] ?? "terabyte";
  return { name, size: BYTES_PER_KILOBYTE ** BYTE_UNITS.indexOf(name) };
}

/** Returns the largest unit that fits into `durationSec`, and how many times it fits. */
function selectDurationUnit(durationSec: number) {
  const unit = DURATION_UNITS.find(({ seconds }) => durationSec >= seconds);
  const { name, seconds } = unit ?? ({ name: "second", seconds: 1 } as const);
  return { name, count: Math.max(0, Math.floor(durationSec / seconds)) };
}

/** Each formatter follows the current language of `i18n`. */
export function createFormatters(i18n: I18n) {
  const { t } = i18n;
  // Constructing an Intl formatter calls into the platform on Hermes, so each one is reused.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatNumber(value: number, fractionDigits = 0): string {
    const cacheKey = `${i18n.language} ${fractionDigits}`;
    const numberFormat =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(i18n.language, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    numberFormats.set(cacheKey, numberFormat);
    return numberFormat.format(value);
  }

  function formatPercent(percent: number, fractionDigits = 0): string {
    return t("units.percent", { value: formatNumber(percent, fractionDigits) });
  }

  function formatInUnit(byteCount: number, unitSize: number): string {
    const value = byteCount / unitSize;
    return formatNumber(value, unitSize > 1 && value < 9.95 ? 1 : 0);
  }

  /** "4.2 MB". */
  function formatBytes(byteCount: number): string {
    const unit = selectByteUnit(byteCount);
    return `${formatInUnit(byteCount, unit.size)} ${t(`units.${unit.name}`)}`;
  }

  /** "4.6 of 8.0 GB", or "120 MB of 8.0 GB" when the two need different units. */
  function formatByteRatio(usedBytes: number, totalBytes: number): string {
    const totalUnit = selectByteUnit(totalBytes);
    const hasSameUnit = selectByteUnit(usedBytes).name === totalUnit.name;
    const used = hasSameUnit ? formatInUnit(usedBytes, totalUnit.size) : formatBytes(usedBytes);
    return t("units.ratio", { used, total: formatBytes(totalBytes) });
  }

  function formatRate(bytesPerSecond: number): string {
    return t("units.perSecond", { value: formatBytes(bytesPerSecond) });
  }

  /** "41 days", "12 min", "5 s". */
  function formatDuration(durationSec: number): string {
    const { name, count } = selectDurationUnit(durationSec);
    return t(`units.${name}`, { count });
  }

  /** "4 min ago". */
  function formatAge(ageMs: number): string {
    const { name, count } = selectDurationUnit(ageMs / 1000);
    return t(`units.${name}Ago`, { count: Math.max(1, count) });
  }

  return {
    formatNumber,
    formatPercent,
    formatBytes,
    formatByteRatio,
    formatRate,
    formatDuration,
    formatAge,
  };
}
