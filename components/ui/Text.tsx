import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type ColorName, COLORS } from "~/lib/theme";
import { mergeClassNames } from "./merge-class-names";

export const MAX_FONT_SCALE = 1.6;

const VARIANTS = {
  title: "font-sans-bold text-[30px] leading-[36px] tracking-[-0.6px] text-foreground",
  display: "font-sans-semibold text-[20px] leading-[26px] text-foreground",
  heading: "font-sans-semibold text-[17px] leading-[22px] text-foreground",
  body: "font-sans text-[15px] leading-[21px] text-foreground",
  bodyMedium: "font-sans-medium text-[15px] leading-[21px] text-foreground",
  bodyStrong: "font-sans-semibold text-[15px] leading-[21px] text-foreground",
  secondary: "font-sans text-[13px] leading-[18px] text-muted-foreground",
  control: "font-sans-semibold text-[13px] leading-[18px] text-muted-foreground",
  caption: "font-sans text-[12px] leading-[17px] text-muted-foreground",
  label:
    "font-sans-semibold text-[11px] uppercase leading-[16px] tracking-[0.6px] text-muted-foreground",
  mono: "font-mono text-[13px] leading-[19px] text-foreground",
  monoCaption: "font-mono text-[12px] leading-[17px] text-muted-foreground",
  monoStrong: "font-mono-semibold text-[15px] leading-[21px] text-foreground",
} as const;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Replaces the variant's colour. */
  color?: ColorName;
}

export function Text({ variant = "body", color, className, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames(VARIANTS[variant], className)}
      style={[color && { color: COLORS[color] }, style]}
      {...props}
    />
  );
}
