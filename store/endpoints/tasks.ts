import {
  TASK_GROUPS,
  type AssignTaskInput,
  type LocationSchedule,
  type Page,
  type RunRecord,
  type ScheduleRevision,
  type Task,
  type TaskDetail,
  type TaskFilters,
  type TaskGroup,
  type TaskGroupCounts,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';

/** Where a paged task list continues. It pages through each non-empty group in display order. */
interface GroupCursor {
  counts: TaskGroupCounts;
  group: TaskGroup;
  cursor: string | null;
}

export interface TaskGroupPage {
  counts: TaskGroupCounts;
  /** Undefined when no task matches. */
  group?: TaskGroup;
  items: Task[];
  nextCursor: string | null;
}

function findNextGroup(counts: TaskGroupCounts, previous?: TaskGroup): TaskGroup | undefined {
  const startIndex = previous ? TASK_GROUPS.indexOf(previous) + 1 : 0;
  return TASK_GROUPS.slice(startIndex).find(group => counts[group] > 0);
}

/** Finished work lists the newest first; work still to do lists the soonest first. */
export function getGroupOrder(group: TaskGroup): 'asc' | 'desc' {
  return group === 'done' || group === 'missed' ? 'desc' : 'asc';
}

export const tasksApi = api.injectEndpoints({
  endpoints: build => ({
    getSchedule: build.query<LocationSchedule, string>({
      query: locationId => ({ url: API_PATHS.schedule(locationId) }),
      providesTags: ['Task'],
    }),
    getScheduleRevision: build.query<ScheduleRevision, string>({
      query: locationId => ({ url: API_PATHS.scheduleRevision(locationId) }),
    }),
    listTasksByGroup: build.infiniteQuery<TaskGroupPage, TaskFilters, GroupCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ counts, group, nextCursor }) => {
          const nextGroup = nextCursor ? group : findNextGroup(counts, group);
          return nextGroup && { counts, group: nextGroup, cursor: nextCursor };
        },
      },
      async queryFn({ queryArg: filters, pageParam }, _api, _options, sendRequest) {
        const countsResult = pageParam
          ? { data: pageParam.counts, error: undefined }
          : await sendRequest({ url: API_PATHS.taskCounts, params: filters });
        if (countsResult.error) return { error: countsResult.error };
        const counts = countsResult.data as TaskGroupCounts;
        const group = pageParam?.group ?? findNextGroup(counts);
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
      providesTags: ['Task'],
    }),
    getTask: build.query<TaskDetail, string>({
      query: id => ({ url: API_PATHS.task(id) }),
      providesTags: ['Task'],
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

export const {
  useGetScheduleQuery,
  useGetScheduleRevisionQuery,
  useListTasksByGroupInfiniteQuery,
  useGetTaskQuery,
  useAssignTaskMutation,
  useGetRunRecordQuery,
} = tasksApi;
