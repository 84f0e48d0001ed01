import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { Pressable, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '../components/Icon';
import {
  ClipboardPenIcon,
  EllipsisIcon,
  LayoutDashboardIcon,
  ListChecksIcon,
  ScrollTextIcon,
  type LucideIcon,
} from '../components/icons';
import { Typography } from '../components/Typography';
import { SHADOWS, SIZES } from '../theme/tokens';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Dashboard: LayoutDashboardIcon,
  Tasks: ListChecksIcon,
  Templates: ClipboardPenIcon,
  Logs: ScrollTextIcon,
  More: EllipsisIcon,
};

const SLIDE_TIMING = { duration: 180 };

function SelectionPill({ x, width, height }: LayoutRectangle) {
  const animatedStyle = useAnimatedStyle(
    () => ({
      width: withTiming(width, SLIDE_TIMING),
      transform: [{ translateX: withTiming(x, SLIDE_TIMING) }],
    }),
    [x, width],
  );
  return (
    <Animated.View style={[{ position: 'absolute', height }, animatedStyle]}>
      <View className="flex-1 rounded-full bg-stripe" />
    </Animated.View>
  );
}

export function SlidingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const [layoutsByKey, setLayoutsByKey] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = layoutsByKey[state.routes[state.index]?.key ?? ''];

  function selectTab(key: string, name: string) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      className="absolute bottom-0 w-full max-w-column self-center px-tab-bar-margin"
      style={{ paddingBottom: Math.max(insets.bottom, SIZES['tab-bar-margin']) }}
    >
      {/* Hides the rows that scroll past the lower half of the bar. */}
      <View className="absolute inset-0 top-8 bg-linen" />
      <View
        className="h-tab-bar rounded-full border border-flour bg-surface p-1"
        style={SHADOWS.floating}
      >
        <View role="tablist" className="flex-1 flex-row">
          {selectedLayout && <SelectionPill {...selectedLayout} />}
          {state.routes.map(({ key, name }, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'surface' : 'steel';
            return (
              <Pressable
                key={key}
                role="tab"
                aria-label={name}
                aria-selected={isSelected}
                onPress={() => selectTab(key, name)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setLayoutsByKey(layouts => ({ ...layouts, [key]: layout }))
                }
                className="grow items-center justify-center gap-0.5 px-1 active:opacity-70"
              >
                <Icon icon={TAB_ICONS[name as keyof TabRoutes]} color={color} />
                <Typography variant="micro" color={color} maxFontSizeMultiplier={1}>
                  {name}
                </Typography>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
