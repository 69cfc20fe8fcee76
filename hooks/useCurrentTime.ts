import { useEffect, useState } from "react";

/** Returns `Date.now()`, updated every `intervalMs`. */
export function useCurrentTime(intervalMs = 15_000): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return currentTime;
}
