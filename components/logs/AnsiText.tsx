import { type ComponentProps, useMemo } from "react";
import { Text } from "~/components/ui/Text";
import { parseAnsi } from "~/lib/logs/ansi";
import { StyledSpans } from "./StyledSpans";

interface AnsiTextProps extends Omit<ComponentProps<typeof Text>, "children"> {
  text: string;
}

/** Command output in its ANSI colours. `color` applies where the output sets none. */
export function AnsiText({ text, ...textProps }: AnsiTextProps) {
  const spans = useMemo(() => parseAnsi(text), [text]);
  return (
    <Text variant="monoCaption" color="foreground" selectable {...textProps}>
      <StyledSpans spans={spans} />
    </Text>
  );
}
