import { QueryStatus } from '@reduxjs/toolkit/query';
import type { LocationSchedule } from '@sidetowel/shared';
import type { RootState } from './create-store';
import { tasksApi } from './endpoints/tasks';

export function selectSchedule(state: RootState, locationId: string) {
  return tasksApi.endpoints.getSchedule.select(locationId)(state);
}

function selectRevisionPoll(state: RootState, locationId: string) {
  return tasksApi.endpoints.getScheduleRevision.select(locationId)(state);
}

/** The error of the schedule's last fetch or of its last poll, whichever started later. */
function selectLatestError(state: RootState, locationId: string) {
  const schedule = selectSchedule(state, locationId);
  const poll = selectRevisionPoll(state, locationId);
  const isPollNewer = (poll.startedTimeStamp ?? 0) > (schedule.startedTimeStamp ?? 0);
  return schedule.error ?? (isPollNewer ? poll.error : undefined);
}

/** When the schedule was last known to be current: its fetch, or a later poll with its revision. */
function selectConfirmedTime(state: RootState, locationId: string): number {
  const schedule = selectSchedule(state, locationId);
  const poll = selectRevisionPoll(state, locationId);
  const pollTime = poll.data?.revision === schedule.data?.revision ? poll.fulfilledTimeStamp : 0;
  return Math.max(schedule.fulfilledTimeStamp ?? 0, pollTime ?? 0);
}

/** The combined request state of several schedules. A poll that finds no change does not alter it. */
export function selectScheduleStatus(state: RootState, locationIds: string[]) {
  const error = locationIds.map(id => selectLatestError(state, id)).find(Boolean);
  const isStale = error !== undefined || !state.sync.isOnline;
  return {
    error,
    isError: error !== undefined,
    isFetching: locationIds.some(id => selectSchedule(state, id).status === QueryStatus.pending),
    fulfilledTimeStamp: isStale
      ? Math.min(...locationIds.map(id => selectConfirmedTime(state, id)))
      : undefined,
  };
}

export function selectScheduleWithTask(
  state: RootState,
  taskId: string,
  fetchedAfterMs: number,
): LocationSchedule | undefined {
  return tasksApi.util
    .selectCachedArgsForQuery(state, 'getSchedule')
    .map(locationId => selectSchedule(state, locationId))
    .find(
      ({ data, fulfilledTimeStamp = 0 }) =>
        fulfilledTimeStamp > fetchedAfterMs && data?.tasks.some(({ id }) => id === taskId),
    )?.data;
}
