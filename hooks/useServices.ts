import { createContext } from 'react';
import type { AppServices } from '../services/app-services';
import type { SessionServices } from '../services/session-services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSessionServices(): SessionServices {
  const { session } = useServices();
  if (!session) throw new Error('useSessionServices was called before sign-in');
  return session;
}
