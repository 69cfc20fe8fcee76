import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { SwitchRow } from "~/components/ui/SwitchRow";
import { SelectionContent } from "~/components/ui/overlays/SelectionContent";
import { useServices } from "~/hooks/useServices";
import { SORT_ORDERS } from "~/lib/files/entry-list";

export function ListOptions({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { filePreferenceStore } = useServices();
  const preferences = useStore(filePreferenceStore);

  return (
    <>
      <SelectionContent
        title={t("common.sort")}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`files.sort.${value}`) }))}
        selectedValue={preferences.sortOrder}
        onSelect={(sortOrder) => {
          onClose();
          filePreferenceStore.setState({ sortOrder });
        }}
      />
      <View className="-mx-4 -mt-2 border-t border-border pt-2">
        <SwitchRow
          title={t("files.showHidden")}
          isOn={preferences.showsHiddenFiles}
          onChange={(showsHiddenFiles) => filePreferenceStore.setState({ showsHiddenFiles })}
        />
      </View>
    </>
  );
}
