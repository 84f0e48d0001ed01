import { canManage } from '@sidetowel/shared';
import type { ReactElement, ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { SearchField } from '../../components/forms/TextField';
import { PlusIcon, SearchIcon } from '../../components/icons';
import { StackScreen } from '../../components/layout/StackScreen';
import { GroupedList, type ListSection } from '../../components/lists/GroupedList';
import { Notice } from '../../components/Notice';
import { StatusMessage, type StatusMessageProps } from '../../components/StatusMessage';
import { useLocations } from '../../hooks/useLocations';
import { useIsOnline } from '../../hooks/useQueuedRuns';
import { useUser } from '../../hooks/useUser';
import type { SearchableList } from './useSearchableList';

const NO_MATCH_MESSAGE: StatusMessageProps = {
  icon: SearchIcon,
  tone: 'neutral',
  title: 'Nothing matches',
  message: 'Try another word or filter.',
};

interface RecordListScreenProps<Item> {
  title: string;
  /** Defaults to the selected location. */
  subtitle?: string;
  searchLabel: string;
  list: SearchableList<Item>;
  sections: ListSection<Item>[];
  /** `locationName` is given in a list that spans locations. */
  renderItem(item: Item, locationName: string | undefined): ReactElement;
  filterChips?: ReactNode;
  /** Offered to owners and managers. */
  addAction: { label: string; onPress(): void };
  emptyMessage: StatusMessageProps;
  /** Shows `emptyMessage` also when a search or a filter matches nothing. */
  offersAddOnNoMatch?: boolean;
}

export function RecordListScreen<Item extends { id: string; locationId?: string }>({
  title,
  subtitle,
  searchLabel,
  list,
  sections,
  renderItem,
  filterChips,
  addAction,
  emptyMessage,
  offersAddOnNoMatch,
}: RecordListScreenProps<Item>) {
  const isOnline = useIsOnline();
  const { locations, locationsById, selectedLocation, selectionLabel } = useLocations();
  const canAdd = canManage(useUser()) && locations.length > 0;
  const { query } = list;
  const isTruncated = query.hasNextPage && (!isOnline || query.isError);

  const getLocationName = ({ locationId }: Item) =>
    locationId && !selectedLocation ? locationsById.get(locationId)?.name : undefined;

  return (
    <StackScreen
      title={title}
      subtitle={subtitle ?? selectionLabel}
      query={query}
      headerAction={
        canAdd && (
          <ActionButton label="Add" icon={PlusIcon} size="small" onPress={addAction.onPress} />
        )
      }
    >
      <GroupedList
        query={query}
        sections={sections}
        renderItem={item => renderItem(item, getLocationName(item))}
        header={
          <>
            <SearchField
              label={searchLabel}
              value={list.searchText}
              onChangeText={list.setSearchText}
            />
            {filterChips}
          </>
        }
        footer={
          isTruncated && (
            <Notice message="Only part of this list is saved on this phone. Connect to see the rest." />
          )
        }
        emptyMessage={
          list.isFiltered && !offersAddOnNoMatch ? (
            <StatusMessage {...NO_MATCH_MESSAGE} />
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
