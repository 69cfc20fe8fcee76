import type { UseFormReturn } from "react-hook-form";
import type { ContainerDraft, ContainerDraftInput } from "~/lib/docker/container-draft";

export interface ContainerFormPartProps {
  form: UseFormReturn<ContainerDraftInput, unknown, ContainerDraft>;
}
