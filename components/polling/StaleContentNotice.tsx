import { useTranslation } from "react-i18next";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { NOTICE_BUTTON_PROPS } from "~/components/ui/Notice";
import { Text } from "~/components/ui/Text";
import { useAppStatus } from "~/hooks/useAppStatus";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useFormatters } from "~/hooks/useFormatters";
import type { PolledResource } from "~/hooks/usePolledResource";
import type { Server } from "~/lib/servers/server";
import { NoNetworkNotice } from "./NoNetworkNotice";
import { RefreshButton } from "./RefreshButton";

interface StaleContentNoticeProps {
  server: Server;
  resource: Pick<PolledResource<unknown>, "error" | "updatedAt" | "refreshData">;
}

/** Says why the content below it is not current. */
export function StaleContentNotice({ server, resource }: StaleContentNoticeProps) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { hasNetwork } = useAppStatus();
  const currentTime = useCurrentTime(1000);
  const { error, updatedAt, refreshData } = resource;
  const ageText = t("common.lastUpdated", {
    age: formatAge(currentTime - (updatedAt ?? currentTime)),
  });

  if (!hasNetwork || !error) {
    return <NoNetworkNotice message={ageText} />;
  }

  return (
    <ErrorNotice error={error}>
      <Text variant="secondary" className="mt-1">
        {ageText}
      </Text>
      <RefreshButton
        server={server}
        error={error}
        {...NOTICE_BUTTON_PROPS}
        onRefresh={refreshData}
      />
    </ErrorNotice>
  );
}
