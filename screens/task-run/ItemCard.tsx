import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge';
import { ErrorText } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import type { ItemState } from './run-progress';
import type { RunFlow } from './useRunFlow';

export interface ItemEditorProps {
  state: ItemState;
  flow: RunFlow;
}

const OPTIONAL_BADGE: BadgeProps = { label: 'Optional', tone: 'neutral' };

interface ItemCardProps {
  state: ItemState;
  badge?: BadgeProps;
  children: ReactNode;
}

/** The frame of the item that is being answered. */
export function ItemCard({
  state: { item, serverError },
  badge = item.required ? undefined : OPTIONAL_BADGE,
  children,
}: ItemCardProps) {
  return (
    <View
      className={clsx(
        'gap-2 rounded-card border-2 bg-surface p-4',
        badge?.tone === 'danger' ? 'border-danger' : 'border-stripe',
      )}
    >
      {/* A long label takes the whole width, and the badge wraps to just above the input. */}
      <View className="flex-row flex-wrap items-start justify-between gap-x-2 gap-y-1">
        <Typography variant="leadStrong" className="shrink">
          {item.label}
        </Typography>
        <View aria-live="polite" className="min-h-6">
          {badge && <Badge {...badge} />}
        </View>
      </View>
      {serverError ? <ErrorText message={serverError} /> : null}
      {children}
    </View>
  );
}
