import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { RefreshControl, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { SIZES } from '../../theme/tokens';
import type { QueryResult } from '../QueryFallback';
import { InputScrollView } from './InputScrollView';

/** The page margin, and enough space below the content to clear the tab bar and home bar. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: SIZES.page,
    paddingBottom: SIZES.page + insets.bottom + (isInsideTabs ? SIZES['tab-bar'] + SIZES.page : 0),
  };
}

export function useRefreshControl(query: Pick<QueryResult, 'refetch'> | undefined) {
  const { stripe, surface } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    await query?.refetch();
    setIsRefreshing(false);
  }

  return (
    query && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshQuery}
        tintColor={stripe}
        colors={[stripe]}
        progressBackgroundColor={surface}
      />
    )
  );
}

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  query?: Pick<QueryResult, 'refetch'>;
}

/** The scrolling body of a screen that is not a long list. */
export function ScrollContent({ children, query }: ScrollContentProps) {
  return (
    <InputScrollView
      contentContainerStyle={useContentPadding()}
      refreshControl={useRefreshControl(query)}
    >
      <View className="gap-3">{children}</View>
    </InputScrollView>
  );
}
