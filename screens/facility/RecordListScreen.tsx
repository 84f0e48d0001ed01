import { canManage } from '@sidetowel/shared';
import type { ReactElement, ReactNode } from 'react';
import { SearchField } from '../../components/forms/TextField';
import { StackScreen } from '../../components/layout/StackScreen';
import { AddButton } from '../../components/lists/AddButton';
import { GroupedList, type ListSection } from '../../components/lists/GroupedList';
import { NoMatchMessage } from '../../components/lists/NoMatchMessage';
import { Notice } from '../../components/Notice';
import { StatusMessage, type StatusMessageProps } from '../../components/StatusMessage';
import { useLocations } from '../../hooks/useLocations';
import { useIsOnline } from '../../hooks/useQueuedRuns';
import { useUser } from '../../hooks/useUser';
import type { SearchableList } from './useSearchableList';

interface RecordListScreenProps<Item> {
  title: string;
  /** Defaults to the selected location. */
  subtitle?: string;
  /** A singular noun, such as "document". */
  recordType: string;
  searchLabel: string;
  list: SearchableList<Item>;
  sections: ListSection<Item>[];
  /** `locationName` is given in a list that spans locations. */
  renderItem(item: Item, locationName: string | undefined): ReactElement;
  filterChips?: ReactNode;
  onClearFilterChips?(): void;
  /** Offered to owners and managers. */
  addAction: { label: string; onPress(): void };
  emptyMessage: StatusMessageProps;
  /** A lookup always shows its filters, and shows `emptyMessage` whenever nothing matches. */
  isLookup?: boolean;
}

export function RecordListScreen<Item extends { id: string; locationId?: string }>({
  title,
  subtitle,
  recordType,
  searchLabel,
  list,
  sections,
  renderItem,
  filterChips,
  onClearFilterChips,
  addAction,
  emptyMessage,
  isLookup,
}: RecordListScreenProps<Item>) {
  const isOnline = useIsOnline();
  const { locations, locationsById, selectedLocation, selectionLabel } = useLocations();
  const canAdd = canManage(useUser()) && locations.length > 0;
  const { query } = list;
  const showsFilters = !list.isEmpty || isLookup;
  const isTruncated = query.hasNextPage && (!isOnline || query.isError);

  const getLocationName = ({ locationId }: Item) =>
    locationId && !selectedLocation ? locationsById.get(locationId)?.name : undefined;

  function clearFilters() {
    list.setSearchText('');
    onClearFilterChips?.();
  }

  return (
    <StackScreen
      title={title}
      subtitle={subtitle ?? selectionLabel}
      query={query}
      headerAction={canAdd && <AddButton recordType={recordType} onPress={addAction.onPress} />}
    >
      <GroupedList
        query={query}
        sections={sections}
        renderItem={item => renderItem(item, getLocationName(item))}
        header={
          showsFilters && (
            <>
              <SearchField
                label={searchLabel}
                value={list.searchText}
                onChangeText={list.setSearchText}
              />
              {filterChips}
            </>
          )
        }
        footer={
          isTruncated && (
            <Notice message="Only part of this list is saved on this phone. Connect to see the rest." />
          )
        }
        emptyMessage={
          !list.isEmpty && !isLookup ? (
            <NoMatchMessage onClearFilters={clearFilters} />
          ) : (
            <StatusMessage
              {...emptyMessage}
              message={canAdd ? emptyMessage.message : 'Ask your manager to add what you need.'}
              action={canAdd ? addAction : undefined}
            />
          )
        }
      />
    </StackScreen>
  );
}
