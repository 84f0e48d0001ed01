import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useNavigation';
import { IconButton } from '../IconButton';
import { ChevronLeftIcon } from '../icons';
import type { QueryResult } from '../QueryFallback';
import { Typography } from '../Typography';
import { ConnectionBanner } from './ConnectionBanner';
import { RefreshSpinner } from './RefreshSpinner';
import { HEADER_MAX_FONT_SCALE, ScreenFrame } from './ScreenFrame';

const HEADER_TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE };

export interface StackScreenProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** The screen's main query. With it, the screen says when its data is refreshing or stale. */
  query?: QueryResult;
  children: ReactNode;
}

/** A screen pushed over the tabs. */
export function StackScreen({ title, subtitle, headerAction, query, children }: StackScreenProps) {
  const navigation = useAppNavigation();
  return (
    <ScreenFrame>
      <View className="flex-row items-center gap-2 px-page py-3">
        {navigation.canGoBack() && (
          <View className="-ml-3 -mr-1">
            <IconButton icon={ChevronLeftIcon} label="Back" onPress={navigation.goBack} />
          </View>
        )}
        <View className="flex-1">
          <Typography variant="heading" role="heading" {...HEADER_TEXT_PROPS}>
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="caption" color="steel" {...HEADER_TEXT_PROPS}>
              {subtitle}
            </Typography>
          ) : null}
        </View>
        {query && <RefreshSpinner query={query} />}
        {headerAction}
      </View>
      {query && <ConnectionBanner query={query} />}
      {children}
    </ScreenFrame>
  );
}
