import { clsx } from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface RowFrameProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, so that a virtualized list can draw its rows as a single card. */
export function RowFrame({ isFirst, isLast, children }: RowFrameProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-flour bg-surface',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {!isFirst && <View className="mx-4 h-px bg-flour" />}
      {children}
    </View>
  );
}

/** A card of rows, for a list that is always short. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, index) => (
        <RowFrame key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowFrame>
      ))}
    </View>
  );
}
