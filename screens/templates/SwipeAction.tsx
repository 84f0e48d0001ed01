import { useRef, type ReactNode } from 'react';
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
  children: ReactNode;
}) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  if (!action) return children;

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        action.onPress();
      }}
      renderRightActions={() => (
        <View aria-hidden className="w-32 items-center justify-center gap-1 bg-stripe">
          <Icon icon={action.icon} color="surface" />
          <Typography variant="label" color="surface">
            {action.label}
          </Typography>
        </View>
      )}
    >
      <View className="bg-surface">{children}</View>
    </Swipeable>
  );
}
