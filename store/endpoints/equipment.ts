import type {
  CreateEquipmentInput,
  Equipment,
  EquipmentDetail,
  EquipmentListQuery,
  ListFilters,
  Page,
  Task,
  TaskListQuery,
  UpdateEquipmentInput,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api, CURSOR_PAGING } from '../api';
import { findListedRecord, type ApiRootState } from './find-listed-record';

type EquipmentFilters = ListFilters<EquipmentListQuery>;

export const equipmentApi = api.injectEndpoints({
  endpoints: build => ({
    /** Every match in one array, for pickers. */
    listEquipment: build.query<Equipment[], EquipmentFilters | void>({
      query: params => ({ url: API_PATHS.equipmentList, params, fetchesAllPages: true }),
      providesTags: ['Equipment'],
    }),
    searchEquipment: build.infiniteQuery<Page<Equipment>, EquipmentFilters, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: API_PATHS.equipmentList,
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Equipment'],
    }),
    getEquipment: build.query<EquipmentDetail, string>({
      query: id => ({ url: API_PATHS.equipment(id) }),
      providesTags: ['Equipment', 'Template'],
    }),
    listEquipmentTasks: build.query<Page<Task>, TaskListQuery & { equipmentId: string }>({
      query: params => ({ url: API_PATHS.tasks, params }),
      providesTags: ['Task', 'Run'],
    }),
    createEquipment: build.mutation<EquipmentDetail, CreateEquipmentInput>({
      query: data => ({ method: 'POST', url: API_PATHS.equipmentList, data }),
      invalidatesTags: ['Equipment'],
    }),
    updateEquipment: build.mutation<EquipmentDetail, UpdateEquipmentInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: API_PATHS.equipment(id), data }),
      invalidatesTags: ['Equipment', 'Task'],
    }),
    deleteEquipment: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: API_PATHS.equipment(id) }),
      invalidatesTags: ['Equipment'],
    }),
  }),
});

export function selectListedEquipment(state: ApiRootState, id: string | undefined) {
  const lists = equipmentApi.util
    .selectCachedArgsForQuery(state, 'searchEquipment')
    .map(filters => equipmentApi.endpoints.searchEquipment.select(filters)(state));
  return findListedRecord(lists, id);
}

export const {
  useListEquipmentQuery,
  useSearchEquipmentInfiniteQuery,
  useGetEquipmentQuery,
  useListEquipmentTasksQuery,
  useCreateEquipmentMutation,
  useUpdateEquipmentMutation,
  useDeleteEquipmentMutation,
} = equipmentApi;
