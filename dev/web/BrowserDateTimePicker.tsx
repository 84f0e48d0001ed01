import { useRef } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Sheet } from '../../components/sheets/Sheet';
import type { DateTimePickerProps } from '../../services/device';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue() {
    if (inputRef.current?.reportValidity()) onConfirm(inputRef.current.value);
  }

  return (
    <Sheet title={title} isOpen onClose={onCancel}>
      <input
        ref={inputRef}
        aria-label={`Pick a ${mode}`}
        type={mode}
        required
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        className="rounded-input border border-seam bg-surface p-4 font-regular text-lead text-iron"
      />
      <ActionButton label="Done" onPress={confirmValue} />
    </Sheet>
  );
}
