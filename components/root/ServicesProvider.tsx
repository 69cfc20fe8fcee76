import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";
import { ServicesContext } from "~/hooks/useServices";
import type { AppInstanceStore } from "~/stores/app-instance-store";

interface ServicesProviderProps {
  appInstanceStore: AppInstanceStore;
  children: ReactNode;
}

export function ServicesProvider({ appInstanceStore, children }: ServicesProviderProps) {
  const services = useStore(appInstanceStore);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
    </ServicesContext>
  );
}
