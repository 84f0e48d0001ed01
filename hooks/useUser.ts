import type { User } from '@sidetowel/shared';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

// A context, not a selector: at sign-out, screens unmount without ever rendering a null user.
export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  return useRequiredContext(UserContext, 'UserContext');
}
