import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { QueryResult } from '../QueryFallback';
import { Typography } from '../Typography';
import { ConnectionBanner } from './ConnectionBanner';
import { InboxButton } from './InboxButton';
import { LocationSwitcher } from './LocationSwitcher';
import { RefreshSpinner } from './RefreshSpinner';
import { ScreenFrame } from './ScreenFrame';

/** A tab's screen. `query` is its main query, whose staleness the banner reports. */
export function TabScreen({ query, children }: { query?: QueryResult; children: ReactNode }) {
  return (
    <ScreenFrame>
      <View className="flex-row items-center gap-3 px-page py-3">
        <View className="flex-1 flex-row">
          <LocationSwitcher />
        </View>
        {query && <RefreshSpinner query={query} />}
        <InboxButton />
      </View>
      <ConnectionBanner query={query} />
      {children}
    </ScreenFrame>
  );
}

interface TabTitleProps {
  title: string;
  overline?: string;
  action?: ReactNode;
}

/** The large title that scrolls with a tab's content. */
export function TabTitle({ title, overline, action }: TabTitleProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        {overline ? (
          <Typography variant="caption" color="steel">
            {overline}
          </Typography>
        ) : null}
        <Typography variant="title" role="heading">
          {title}
        </Typography>
      </View>
      {action}
    </View>
  );
}
