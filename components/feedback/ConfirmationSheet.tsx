import { useState } from 'react';
import { ScrollView } from 'react-native';
import type { Confirmation } from '../../hooks/useFeedback';
import { ActionButton } from '../ActionButton';
import { Sheet } from '../sheets/Sheet';
import { Typography } from '../Typography';

export interface ConfirmationRequest extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmationRequest) {
  const [isConfirmed, setIsConfirmed] = useState<boolean>();
  return (
    <Sheet
      title={title}
      isOpen={isConfirmed === undefined}
      onClose={() => setIsConfirmed(false)}
      onClosed={() => onAnswer(isConfirmed === true)}
    >
      <ScrollView>
        <Typography color="steel" className="pb-2">
          {message}
        </Typography>
      </ScrollView>
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => setIsConfirmed(true)}
      />
      <ActionButton label={cancelLabel} variant="secondary" onPress={() => setIsConfirmed(false)} />
    </Sheet>
  );
}
