import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { matchesSearch, type Page } from '@sidetowel/shared';
import { useState } from 'react';
import type { PagedQueryResult } from '../../components/lists/useNextPage';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLocations } from '../../hooks/useLocations';
import { useIsOnline } from '../../hooks/useQueuedRuns';

const SEARCH_DEBOUNCE_MS = 300;

interface ListQueryResult<Item> extends PagedQueryResult {
  currentData?: { pages: Page<Item>[] };
}

interface SearchableListOptions<Item> {
  useListQuery(
    filters: { locationId?: string; search?: string } | SkipToken,
  ): ListQueryResult<Item>;
  /** Defaults to the location that the switcher shows. */
  locationId?: string;
  /** The values that the server searches, apart from the location's name. */
  getSearchValues(item: Item): (string | null | undefined)[];
  /** Query parameters, with `matchesFilters` as their equivalent on the phone. */
  filters?: Record<string, string | undefined>;
  matchesFilters?(item: Item): boolean;
}

export interface SearchableList<Item> {
  query: PagedQueryResult;
  items: Item[];
  searchText: string;
  setSearchText(text: string): void;
  /** Whether the list has loaded and has no records, whatever the filters. */
  isEmpty: boolean;
}

/**
 * The selected location's records. A fully loaded list is filtered on the phone. A longer one is
 * filtered by the server, and by the phone only while the server cannot be reached.
 */
export function useSearchableList<Item extends { id: string; locationId?: string }>({
  useListQuery,
  locationId: requestedLocationId,
  getSearchValues,
  filters = {},
  matchesFilters = () => true,
}: SearchableListOptions<Item>): SearchableList<Item> {
  const isOnline = useIsOnline();
  const { selectedLocation, locationsById } = useLocations();
  const [searchText, setSearchText] = useState('');
  const debouncedSearchText = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);

  const locationId = requestedLocationId ?? selectedLocation?.id;
  const unfilteredQuery = useListQuery({ locationId });
  const isPartial = unfilteredQuery.hasNextPage;
  const search = (isPartial ? debouncedSearchText : searchText).trim();
  const isFiltered = search !== '' || Object.values(filters).some(Boolean);
  const needsServer = isPartial && isFiltered && isOnline;
  const filteredQuery = useListQuery(needsServer ? { ...filters, locationId, search } : skipToken);
  const query = needsServer && !filteredQuery.isError ? filteredQuery : unfilteredQuery;

  function matchesSearchText(item: Item): boolean {
    if (search === '') return true;
    const locationName = item.locationId && locationsById.get(item.locationId)?.name;
    return matchesSearch([...getSearchValues(item), locationName].join(' '), search);
  }

  // A record whose sort key changed between two page requests is on both pages.
  const loadedItems = query.currentData?.pages.flatMap(page => page.items);
  const itemsById = new Map(loadedItems?.map(item => [item.id, item]));
  const items = [...itemsById.values()].filter(matchesFilters).filter(matchesSearchText);
  const isEmpty = unfilteredQuery.currentData?.pages[0]?.items.length === 0;
  return { query, items, searchText, setSearchText, isEmpty };
}
