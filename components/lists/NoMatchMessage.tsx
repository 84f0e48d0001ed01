import { SearchIcon } from '../icons';
import { StatusMessage } from '../StatusMessage';

/** The empty state of a list whose search or filters exclude every row. */
export function NoMatchMessage({ onClearFilters }: { onClearFilters(): void }) {
  return (
    <StatusMessage
      icon={SearchIcon}
      tone="neutral"
      title="Nothing matches"
      message="Change your search or filters."
      action={{ label: 'Show all', variant: 'secondary', onPress: onClearFilters }}
    />
  );
}
