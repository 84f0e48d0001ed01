import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Typography } from '../../components/Typography';
import type { ItemState } from './run-progress';
import type { RunFlow } from './useRunFlow';

export interface ItemEditorProps {
  state: ItemState;
  flow: RunFlow;
}

/** The frame of the item that is being answered. */
export function ItemCard({
  label,
  badge,
  children,
}: {
  label: string;
  badge?: BadgeProps;
  children: ReactNode;
}) {
  return (
    <View
      className={clsx(
        'gap-2 rounded-card border-2 bg-surface p-4',
        badge?.tone === 'danger' ? 'border-danger' : 'border-stripe',
      )}
    >
      <View className="min-h-6 flex-row items-start gap-2">
        <Typography variant="leadStrong" className="flex-1">
          {label}
        </Typography>
        <View aria-live="polite">{badge && <Badge {...badge} />}</View>
      </View>
      {children}
    </View>
  );
}
