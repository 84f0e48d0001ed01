import type {
  AssignTaskInput,
  LocationSchedule,
  Page,
  RunRecord,
  ScheduleRevision,
  Task,
  TaskDetail,
  TaskFilters,
  TaskGroup,
  TaskGroupCounts,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';
import { findNextGroup, getGroupOrder, type TaskGroupPage } from '../task-group-pages';

/** Where a paged task list continues. */
interface GroupCursor {
  counts: TaskGroupCounts;
  group: TaskGroup;
  cursor: string | null;
}

export const tasksApi = api.injectEndpoints({
  endpoints: build => ({
    getSchedule: build.query<LocationSchedule, string>({
      query: locationId => ({ url: API_PATHS.schedule(locationId) }),
      providesTags: (_schedule, _error, locationId) => [{ type: 'Task', id: locationId }],
    }),
    getScheduleRevision: build.query<ScheduleRevision, string>({
      query: locationId => ({ url: API_PATHS.scheduleRevision(locationId) }),
    }),
    listTasksByGroup: build.infiniteQuery<TaskGroupPage, TaskFilters, GroupCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ counts, group, nextCursor }, _pages, _param, _params, filters) => {
          const nextGroup = nextCursor ? group : findNextGroup(filters, counts, group);
          return nextGroup && { counts, group: nextGroup, cursor: nextCursor };
        },
      },
      async queryFn({ queryArg: filters, pageParam }, _api, _options, sendRequest) {
        const countsResult = pageParam
          ? { data: pageParam.counts, error: undefined }
          : await sendRequest({ url: API_PATHS.taskCounts, params: filters });
        if (countsResult.error) return { error: countsResult.error };
        const counts = countsResult.data as TaskGroupCounts;
        const group = pageParam?.group ?? findNextGroup(filters, counts);
        if (!group) return { data: { counts, items: [], nextCursor: null } };

        const params = {
          ...filters,
          group,
          order: getGroupOrder(group),
          cursor: pageParam?.cursor,
        };
        const { data, error } = await sendRequest({ url: API_PATHS.tasks, params });
        return error ? { error } : { data: { ...(data as Page<Task>), counts, group } };
      },
      providesTags: ['Task', 'Run'],
    }),
    getTask: build.query<TaskDetail, string>({
      query: id => ({ url: API_PATHS.task(id) }),
      providesTags: ['Task', 'Run'],
    }),
    assignTask: build.mutation<TaskDetail, AssignTaskInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: API_PATHS.task(id), data }),
      invalidatesTags: ['Task'],
    }),
    getRunRecord: build.query<RunRecord, string>({
      query: id => ({ url: API_PATHS.run(id) }),
      providesTags: ['Run'],
    }),
  }),
});

/** Refetches every query that a new run can change, except the schedules of other locations. */
export function invalidateLocationTasks(locationIds: string[]) {
  return api.util.invalidateTags([
    'Run',
    ...locationIds.map(id => ({ type: 'Task' as const, id })),
  ]);
}

export const {
  useGetScheduleQuery,
  useGetScheduleRevisionQuery,
  useListTasksByGroupInfiniteQuery,
  useGetTaskQuery,
  useAssignTaskMutation,
  useGetRunRecordQuery,
} = tasksApi;
