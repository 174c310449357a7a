import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices() {
  return useContext(ServicesContext);
}
