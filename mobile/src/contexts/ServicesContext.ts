import { createContext, use } from 'react';

import type { PushService } from '../services/push/pushService';

/** What an entry point passes to the app. */
export interface Services {
  apiUrl: string;
  /** Null where the app receives no pushes. */
  pushService: PushService | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
