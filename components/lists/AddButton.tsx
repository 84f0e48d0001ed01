import { ActionButton } from '../ActionButton';
import { PlusIcon } from '../icons';

interface AddButtonProps {
  /** Completes the label for screen readers, as in "Add template". */
  recordType: string;
  onPress(): void;
}

/** The button in the header of a list. */
export function AddButton({ recordType, onPress }: AddButtonProps) {
  return (
    <ActionButton
      label="Add"
      accessibilityLabel={`Add ${recordType}`}
      icon={PlusIcon}
      size="small"
      onPress={onPress}
    />
  );
}
