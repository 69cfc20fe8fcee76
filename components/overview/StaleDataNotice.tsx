import { NoNetworkNotice } from "~/components/polling/NoNetworkNotice";
import { ServerRemedyButton } from "~/components/servers/ServerRemedyButton";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { NOTICE_BUTTON_PROPS } from "~/components/ui/Notice";
import { Text } from "~/components/ui/Text";
import { useLastSeenText } from "~/hooks/useLastSeenText";
import { useServerState } from "~/hooks/useServerState";
import type { Server } from "~/lib/servers/server";

/** Says why the metrics below it are not current. */
export function StaleDataNotice({ server }: { server: Server }) {
  const { state, error } = useServerState(server);
  const lastSeenText = useLastSeenText(server);

  if (state === "noNetwork") {
    return <NoNetworkNotice message={lastSeenText ?? undefined} />;
  }
  if (!error) return null;

  return (
    <ErrorNotice error={error}>
      <Text variant="secondary" className="mt-1">
        {lastSeenText}
      </Text>
      <ServerRemedyButton server={server} {...NOTICE_BUTTON_PROPS} />
    </ErrorNotice>
  );
}
