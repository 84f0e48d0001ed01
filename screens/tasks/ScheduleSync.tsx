import { useEffect } from 'react';
import { useCachedLocations } from '../../hooks/useCachedSchedules';
import { useLocations } from '../../hooks/useLocations';
import { useAppDispatch } from '../../hooks/useStore';
import {
  invalidateLocationTasks,
  useGetScheduleQuery,
  useGetScheduleRevisionQuery,
} from '../../store/endpoints/tasks';

const SELECTED_POLL_INTERVAL_MS = 10_000;
const UNSELECTED_POLL_INTERVAL_MS = 60_000;

function LocationScheduleSync({
  locationId,
  isSelected,
}: {
  locationId: string;
  isSelected: boolean;
}) {
  const dispatch = useAppDispatch();
  const schedule = useGetScheduleQuery(locationId);
  const poll = useGetScheduleRevisionQuery(locationId, {
    pollingInterval: isSelected ? SELECTED_POLL_INTERVAL_MS : UNSELECTED_POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  // Only a poll that started after the schedule's last fetch counts, so each triggers one refetch.
  const isPollNewer =
    !poll.isFetching &&
    !poll.isError &&
    (poll.startedTimeStamp ?? 0) > (schedule.startedTimeStamp ?? Infinity);
  const isOutdated =
    isPollNewer &&
    !schedule.isFetching &&
    (schedule.isError || poll.data?.revision !== schedule.data?.revision);

  useEffect(() => {
    if (isOutdated) dispatch(invalidateLocationTasks([locationId]));
  }, [dispatch, isOutdated, locationId]);

  return null;
}

/** Keeps schedules cached for offline use, and refreshes them when a coworker changes a task. */
export function ScheduleSync() {
  const { selectedLocation } = useLocations();
  return useCachedLocations().map(({ id }) => (
    <LocationScheduleSync
      key={id}
      locationId={id}
      isSelected={!selectedLocation || id === selectedLocation.id}
    />
  ));
}
