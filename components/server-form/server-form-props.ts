import type { UseFormReturn } from "react-hook-form";
import type { ServerFormInput, ServerFormOutput } from "~/lib/servers/server-form";

export interface ServerFormPartProps {
  form: UseFormReturn<ServerFormInput, unknown, ServerFormOutput>;
}
