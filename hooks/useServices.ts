import { createContext, use } from "react";
import type { AppInstance } from "~/stores/app-instance-store";

export const ServicesContext = createContext<AppInstance | null>(null);

export function useServices(): AppInstance {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesProvider");
  return services;
}
