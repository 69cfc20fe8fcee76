import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NoNetworkNotice } from "~/components/polling/NoNetworkNotice";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { useAppStatus } from "~/hooks/useAppStatus";
import { FORM_MAX_WIDTH } from "~/lib/theme";

/** The banner for stored data that cannot be read, or else for a missing network. */
export function SnippetNotices() {
  const { t } = useTranslation();
  const { hasNetwork, storageErrors } = useAppStatus();
  if (hasNetwork && storageErrors.length === 0) return null;

  return (
    <View className="items-center px-4 pb-3">
      <View className="w-full" style={{ maxWidth: FORM_MAX_WIDTH }}>
        {storageErrors.length > 0 ? (
          <ErrorNotice error={storageErrors[0]} />
        ) : (
          <NoNetworkNotice message={t("snippets.noNetwork")} />
        )}
      </View>
    </View>
  );
}
