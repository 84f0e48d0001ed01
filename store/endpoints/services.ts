import type {
  CreateServiceInput,
  ListFilters,
  MarkServiceDoneInput,
  Page,
  Service,
  ServiceDetail,
  ServiceListQuery,
  ServiceVisit,
  UpdateServiceInput,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api, CURSOR_PAGING } from '../api';
import { findListedRecord, type ApiRootState } from './find-listed-record';

type ServiceFilters = ListFilters<ServiceListQuery>;

export const servicesApi = api.injectEndpoints({
  endpoints: build => ({
    searchServices: build.infiniteQuery<Page<Service>, ServiceFilters, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: API_PATHS.services,
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Service', 'Vendor'],
    }),
    getService: build.query<ServiceDetail, string>({
      query: id => ({ url: API_PATHS.service(id) }),
      providesTags: ['Service', 'Vendor'],
    }),
    createService: build.mutation<ServiceDetail, CreateServiceInput>({
      query: data => ({ method: 'POST', url: API_PATHS.services, data }),
      invalidatesTags: ['Service'],
    }),
    updateService: build.mutation<ServiceDetail, UpdateServiceInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: API_PATHS.service(id), data }),
      invalidatesTags: ['Service'],
    }),
    deleteService: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: API_PATHS.service(id) }),
      invalidatesTags: ['Service'],
    }),
    markServiceDone: build.mutation<ServiceDetail, MarkServiceDoneInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: API_PATHS.markServiceDone(id), data }),
      invalidatesTags: ['Service'],
    }),
    deleteServiceVisit: build.mutation<ServiceDetail, Pick<ServiceVisit, 'id' | 'serviceId'>>({
      query: ({ id, serviceId }) => ({
        method: 'DELETE',
        url: API_PATHS.serviceVisit(serviceId, id),
      }),
      invalidatesTags: ['Service'],
    }),
  }),
});

export function selectListedService(state: ApiRootState, id: string | undefined) {
  const lists = servicesApi.util
    .selectCachedArgsForQuery(state, 'searchServices')
    .map(filters => servicesApi.endpoints.searchServices.select(filters)(state));
  return findListedRecord(lists, id);
}

export const {
  useSearchServicesInfiniteQuery,
  useGetServiceQuery,
  useCreateServiceMutation,
  useUpdateServiceMutation,
  useDeleteServiceMutation,
  useMarkServiceDoneMutation,
  useDeleteServiceVisitMutation,
} = servicesApi;
