import { QueryFallback, type QueryResult } from '../QueryFallback';
import { ScrollContent } from './scrolling';
import { StackScreen, type StackScreenProps } from './StackScreen';

interface FallbackScreenProps extends Pick<StackScreenProps, 'title' | 'subtitle'> {
  query: QueryResult;
}

/** Replaces a screen whose data is loading, missing or not allowed. */
export function FallbackScreen({ query, ...headerProps }: FallbackScreenProps) {
  return (
    <StackScreen {...headerProps}>
      <ScrollContent query={query}>
        <QueryFallback query={query} />
      </ScrollContent>
    </StackScreen>
  );
}
