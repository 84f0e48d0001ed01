import { clsx } from 'clsx';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import type { MenuAction } from '../../components/sheets/MenuSheet';
import { Typography } from '../../components/Typography';

/** Runs `action` when the row is swiped left. Screen readers reach it through the row's menu. */
export function SwipeAction({
  action,
  children,
}: {
  action: MenuAction | null;
  /** The row must ignore a press while `isSwiping`, because releasing a swipe can also end one. */
  children(isSwiping: boolean): ReactNode;
}) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  if (!action) return children(false);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        action.onPress();
      }}
      renderRightActions={() => (
        <View
          aria-hidden
          className={clsx(
            'w-32 items-center justify-center gap-1 bg-stripe',
            !isSwiping && 'opacity-0',
          )}
        >
          <Icon icon={action.icon} color="surface" />
          <Typography variant="label" color="surface">
            {action.label}
          </Typography>
        </View>
      )}
    >
      <View className="bg-surface">{children(isSwiping)}</View>
    </Swipeable>
  );
}
