import type { ReactNode } from "react";
import { useErrorText } from "~/hooks/useErrorText";
import { ErrorDetails } from "./ErrorDetails";
import { Notice } from "./Notice";

/** Explains a failure beside content that stays on screen. `children` are its remedies. */
export function ErrorNotice({ error, children }: { error: unknown; children?: ReactNode }) {
  const { title, message, details } = useErrorText()(error);

  return (
    <Notice tone="error" title={title} message={message}>
      {children}
      <ErrorDetails details={details} />
    </Notice>
  );
}
