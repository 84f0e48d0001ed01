import { useIsFocused } from '@react-navigation/native';
import { getUsableData, type QueryResult } from '../../components/QueryFallback';
import { useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/create-store';

/** The result of `query`, or else the record's cached list entry, so that it opens offline. */
export function useAvailableRecord<Listed, Detail extends Listed>(
  query: QueryResult<Detail>,
  selectListedRecord: (state: RootState) => Listed | undefined,
): Listed | undefined {
  const isFocused = useIsFocused();
  const record = useAppSelector(state => query.currentData ?? selectListedRecord(state));
  // A deleted record is refetched as a 404 while its screen is still animating out.
  return isFocused ? getUsableData({ ...query, currentData: record }) : record;
}
