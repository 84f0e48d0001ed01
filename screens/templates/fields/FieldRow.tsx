import { Keyboard } from 'react-native';
import type { LucideIcon } from '../../../components/icons';
import { ListRow } from '../../../components/lists/ListRow';
import { ErrorText } from '../../../components/Notice';

export interface FieldRowProps {
  /** Names the field to screen readers and titles its picker. */
  label: string;
  icon: LucideIcon;
  valueText: string;
  hint?: string;
}

/** A form field drawn as a row of a card. */
export function FieldRow({
  label,
  icon,
  valueText,
  hint,
  error,
  onPress,
}: FieldRowProps & { error?: string; onPress(): void }) {
  return (
    <ListRow
      icon={icon}
      title={valueText}
      subtitle={error ? undefined : hint}
      aria-label={`${label}: ${valueText}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      {error ? <ErrorText message={error} /> : null}
    </ListRow>
  );
}
