import { clsx } from 'clsx';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS, SIZES } from '../../theme/tokens';
import { Icon } from '../Icon';
import { CircleCheckIcon, TriangleAlertIcon } from '../icons';
import { Typography } from '../Typography';

export interface ToastContent {
  message: string;
  kind: 'success' | 'error';
}

const DURATIONS_MS = { success: 2500, error: 6000 };

export function Toast({ content, onExpire }: { content: ToastContent; onExpire(): void }) {
  const bottom = useSafeAreaInsets().bottom + SIZES['tab-bar'] + SIZES.page;
  const isError = content.kind === 'error';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timeout = setTimeout(onExpire, DURATIONS_MS[content.kind]);
    return () => clearTimeout(timeout);
  }, [content, onExpire]);

  return (
    <View
      className="pointer-events-none absolute inset-x-0 items-center px-page pb-2"
      style={{ bottom }}
    >
      <View
        role="status"
        className={clsx(
          'max-w-full flex-row items-center gap-2.5 rounded-card px-4 py-3',
          isError ? 'bg-danger' : 'bg-iron',
        )}
        style={SHADOWS.floating}
      >
        <Icon icon={isError ? TriangleAlertIcon : CircleCheckIcon} color="surface" />
        <Typography variant="bodyStrong" color="surface" className="shrink">
          {content.message}
        </Typography>
      </View>
    </View>
  );
}
