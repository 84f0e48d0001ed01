import { createContext, useRef, useState } from 'react';
import { toApiError } from '../services/api-error';
import { useRequiredContext } from './useRequiredContext';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showToast(message: string, kind?: 'success' | 'error'): void;
  /** Resolves after the sheet has closed. Close any other sheet first: iOS shows one at a time. */
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}

/** Wraps the handler of a control outside a form: ignores a double tap and shows any failure. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const { showToast } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // State is too late for a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await action(...args).catch((error: unknown) => showToast(toApiError(error).message, 'error'));
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [runAction, isRunning] as const;
}
