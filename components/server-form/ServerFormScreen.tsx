import { useTranslation } from "react-i18next";
import { ErrorState } from "~/components/ui/ErrorState";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { Screen } from "~/components/ui/Screen";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { Skeleton } from "~/components/ui/Skeleton";
import { useServerSecret } from "~/hooks/useServerSecret";
import { useServer } from "~/hooks/useServers";
import { useSettings } from "~/hooks/useSettings";
import { createServerFormInput } from "~/lib/servers/server-form";
import { ServerForm } from "./ServerForm";

interface ServerFormScreenProps {
  mode: "create" | "edit";
  /** The server to edit, or the one that a new server is copied from. */
  serverId?: string;
}

export function ServerFormScreen({ mode, serverId }: ServerFormScreenProps) {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const sourceServer = useServer(serverId);
  const { secret, error } = useServerSecret(serverId);
  const title = mode === "edit" ? t("serverForm.editTitle") : t("serverForm.createTitle");

  if (!secret) {
    return (
      <Screen>
        <NavigationBar title={title} />
        {error ? (
          <ErrorState error={error} />
        ) : (
          <ScrollContent>
            <Skeleton className="mt-7 h-[272px] rounded-2xl" />
            <Skeleton className="mt-7 h-40 rounded-2xl" />
          </ScrollContent>
        )}
      </Screen>
    );
  }

  const initialValues = createServerFormInput(
    sourceServer ?? { pollSec: settings.defaultPollSec },
    secret
  );
  if (mode === "create" && sourceServer) {
    initialValues.name = t("common.copyName", { name: sourceServer.name });
  }

  return (
    <Screen>
      <ServerForm
        title={title}
        savedServer={mode === "edit" ? sourceServer : undefined}
        initialValues={initialValues}
      />
    </Screen>
  );
}
