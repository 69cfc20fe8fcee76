import { type ClassValue, clsx } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins class names. Of two conflicting Tailwind classes, the later one applies. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames));
}
