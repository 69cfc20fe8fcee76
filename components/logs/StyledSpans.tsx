import { Text as NativeText, type TextStyle } from "react-native";
import type { TextSpan } from "~/lib/logs/ansi";
import { FONT_FAMILIES } from "~/lib/theme";

function getSpanStyle({ color, backgroundColor, isBold, isUnderlined }: TextSpan): TextStyle {
  return {
    color,
    backgroundColor,
    fontFamily: isBold ? FONT_FAMILIES["mono-semibold"] : undefined,
    textDecorationLine: isUnderlined ? "underline" : undefined,
  };
}

/** The children of a `Text`. Each span inherits the properties that it does not set. */
export function StyledSpans({ spans }: { spans: TextSpan[] }) {
  return spans.map((span, index) => (
    <NativeText key={index} style={getSpanStyle(span)}>
      {span.text}
    </NativeText>
  ));
}
