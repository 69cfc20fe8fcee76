import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useErrorText } from "~/hooks/useErrorText";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ErrorDetails } from "./ErrorDetails";

interface ErrorStateProps {
  error: unknown;
  onRetry?(): void;
  /** Remedies that go above "Try again". */
  children?: ReactNode;
}

/** Replaces content that failed to load. */
export function ErrorState({ error, onRetry, children }: ErrorStateProps) {
  const { t } = useTranslation();
  const { title, message, details } = useErrorText()(error);

  return (
    <EmptyState icon={TriangleAlert} color="destructive" title={title} message={message}>
      {children}
      {onRetry && (
        <Button
          variant={children ? "outline" : "primary"}
          label={t("common.retry")}
          onPress={onRetry}
        />
      )}
      <ErrorDetails details={details} toggleClassName="self-center" />
    </EmptyState>
  );
}
