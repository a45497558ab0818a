import { createContext, use } from 'react';

/** What an entry point passes to the app. */
export interface Services {
  apiUrl: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
