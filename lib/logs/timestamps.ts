/** Returns epoch milliseconds, or NaN. It accepts nanoseconds and `+0100`, which `Date` need not. */
export function parseTimestamp(timestamp: string): number {
  return Date.parse(timestamp.replace(/\.\d+/, "").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"));
}

function joinPadded(parts: number[], separator: string): string {
  return parts.map((part) => String(part).padStart(2, "0")).join(separator);
}

/** Returns the device's local time, preceded by the date unless that is the date of `currentDate`. */
export function formatLogTime(timestamp: string, currentDate = new Date()): string {
  const date = new Date(parseTimestamp(timestamp));
  if (Number.isNaN(date.getTime())) return timestamp;

  const time = joinPadded([date.getHours(), date.getMinutes(), date.getSeconds()], ":");
  if (date.toDateString() === currentDate.toDateString()) return time;
  return `${joinPadded([date.getFullYear(), date.getMonth() + 1, date.getDate()], "-")} ${time}`;
}
