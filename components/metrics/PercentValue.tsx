import { Text } from "~/components/ui/Text";
import { useFormatters } from "~/hooks/useFormatters";
import { MISSING_VALUE } from "~/lib/i18n/create-formatters";
import type { ColorName } from "~/lib/theme";

const SIZES = {
  regular: { number: "text-[17px] leading-[22px]", sign: "text-[11px] leading-[22px]" },
  large: { number: "text-[28px] leading-[36px]", sign: "text-[15px] leading-[36px]" },
} as const;

interface PercentValueProps {
  percent: number | null;
  color: ColorName;
  size?: keyof typeof SIZES;
}

/** A whole percentage with a small percent sign. */
export function PercentValue({ percent, color, size = "regular" }: PercentValueProps) {
  const { formatNumber } = useFormatters();

  return (
    <Text
      variant="monoStrong"
      color={percent === null ? "muted-foreground" : color}
      maxFontSizeMultiplier={1.2}
      className={SIZES[size].number}
    >
      {percent === null ? MISSING_VALUE : formatNumber(percent)}
      {percent !== null && (
        <Text variant="monoCaption" maxFontSizeMultiplier={1.2} className={SIZES[size].sign}>
          %
        </Text>
      )}
    </Text>
  );
}
