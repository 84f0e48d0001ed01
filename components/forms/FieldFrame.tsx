import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from '../icons';
import { ErrorText } from '../Notice';
import { Typography } from '../Typography';

export interface FieldProps {
  label: string;
  /** The label then serves screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  /** A control at the end of the field. */
  accessory?: ReactNode;
}

/** The label, border, hint and error that every input shares. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  accessory,
  isFocused,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }) {
  const idleBorderClass = isFocused ? 'border-stripe' : 'border-seam';
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Typography variant="label" color="steel">
          {label}
        </Typography>
      )}
      <View
        className={clsx(
          'flex-row items-center overflow-hidden rounded-input border bg-surface',
          error ? 'border-danger' : idleBorderClass,
        )}
      >
        {children}
        {accessory}
      </View>
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <Typography variant="caption" color="steel">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}
