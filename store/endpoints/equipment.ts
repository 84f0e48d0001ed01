import type {
  CreateEquipmentInput,
  Equipment,
  EquipmentDetail,
  EquipmentListQuery,
  ListFilters,
  Page,
  UpdateEquipmentInput,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api, CURSOR_PAGING } from '../api';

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

export const {
  useListEquipmentQuery,
  useSearchEquipmentInfiniteQuery,
  useGetEquipmentQuery,
  useCreateEquipmentMutation,
  useUpdateEquipmentMutation,
  useDeleteEquipmentMutation,
} = equipmentApi;
