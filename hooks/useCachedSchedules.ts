import type { Location, Task } from '@sidetowel/shared';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { QueryResult } from '../components/QueryFallback';
import { tasksApi } from '../store/endpoints/tasks';
import { selectSchedule, selectScheduleStatus } from '../store/schedule-selectors';
import { useLocations } from './useLocations';
import { useAppDispatch, useAppSelector } from './useStore';

/** A user with more locations than this has only the selected one cached. */
const MAX_CACHED_LOCATIONS = 5;

/** The locations whose schedules `ScheduleSync` keeps on this phone. */
export function useCachedLocations(): Location[] {
  const { locations, selectedLocation } = useLocations();
  if (locations.length <= MAX_CACHED_LOCATIONS) return locations;
  return selectedLocation ? [selectedLocation] : [];
}

/** The tasks of several cached schedules, as the result of one query. */
export function useCachedSchedules(locationIds: string[]): QueryResult<Task[]> {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectScheduleStatus(state, locationIds), shallowEqual);
  const schedules = useAppSelector(
    state => locationIds.map(id => selectSchedule(state, id).data),
    shallowEqual,
  );
  // A list that lacks one location's tasks would look complete, so it waits for all of them.
  const currentData = useMemo(
    () =>
      schedules.every(schedule => schedule !== undefined)
        ? schedules.flatMap(({ tasks }) => tasks)
        : undefined,
    [schedules],
  );

  const refetchSchedule = (id: string) =>
    dispatch(tasksApi.endpoints.getSchedule.initiate(id, { subscribe: false, forceRefetch: true }));
  return { ...status, currentData, refetch: () => Promise.all(locationIds.map(refetchSchedule)) };
}
