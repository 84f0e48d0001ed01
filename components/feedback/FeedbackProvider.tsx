import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { FeedbackContext, type Feedback } from '../../hooks/useFeedback';
import { ConfirmationSheet, type ConfirmationRequest } from './ConfirmationSheet';
import { Toast, type ToastContent } from './Toast';

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [confirmation, setConfirmation] = useState<ConfirmationRequest | null>(null);
  const hideToast = useCallback(() => setToast(null), []);

  const feedback = useMemo<Feedback>(
    () => ({
      showToast: (message, kind = 'success') => setToast({ message, kind }),
      askConfirmation: request =>
        new Promise(resolve => {
          Keyboard.dismiss();
          setConfirmation({
            ...request,
            onAnswer(isConfirmed) {
              setConfirmation(null);
              resolve(isConfirmed);
            },
          });
        }),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast content={toast} onExpire={hideToast} />}
      {confirmation && <ConfirmationSheet {...confirmation} />}
    </FeedbackContext>
  );
}
