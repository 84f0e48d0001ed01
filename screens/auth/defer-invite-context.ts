import { createContext } from 'react';

/** Holds the function that keeps an invite's code, so that the invite reopens after sign-out. */
export const DeferInviteContext = createContext<((code: string) => void) | null>(null);
