import { createContext, useContext } from "react";

/** The configuration, clients and device adapters that the entry point hands to the app. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
