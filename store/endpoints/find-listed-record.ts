import type { Page } from '@sidetowel/shared';
import type { api } from '../api';

export type ApiRootState = { api: ReturnType<typeof api.reducer> };

interface CachedList<Item> {
  data?: { pages: Page<Item>[] };
  fulfilledTimeStamp?: number;
}

/** The most recently fetched copy of a record in any of `lists`. */
export function findListedRecord<Item extends { id: string }>(
  lists: CachedList<Item>[],
  id: string | undefined,
): Item | undefined {
  return [...lists]
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .flatMap(list => list.data?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === id);
}
