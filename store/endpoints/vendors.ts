import type {
  CreateVendorInput,
  ListFilters,
  Page,
  UpdateVendorInput,
  Vendor,
  VendorListQuery,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api, CURSOR_PAGING } from '../api';
import { findListedRecord, type ApiRootState } from './find-listed-record';

type VendorFilters = ListFilters<VendorListQuery>;

export const vendorsApi = api.injectEndpoints({
  endpoints: build => ({
    searchVendors: build.infiniteQuery<Page<Vendor>, VendorFilters, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: API_PATHS.vendors,
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Vendor'],
    }),
    getVendor: build.query<Vendor, string>({
      query: id => ({ url: API_PATHS.vendor(id) }),
      providesTags: ['Vendor'],
    }),
    createVendor: build.mutation<Vendor, CreateVendorInput>({
      query: data => ({ method: 'POST', url: API_PATHS.vendors, data }),
      invalidatesTags: ['Vendor'],
    }),
    updateVendor: build.mutation<Vendor, UpdateVendorInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: API_PATHS.vendor(id), data }),
      invalidatesTags: ['Vendor'],
    }),
    deleteVendor: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: API_PATHS.vendor(id) }),
      invalidatesTags: ['Vendor'],
    }),
    /** Every vendor in a location's city, for pickers. */
    listLocalVendors: build.query<Vendor[], string>({
      query: locationId => ({
        url: API_PATHS.vendors,
        params: { locationId },
        fetchesAllPages: true,
      }),
      providesTags: ['Vendor'],
    }),
  }),
});

export function selectListedVendor(state: ApiRootState, id: string | undefined) {
  const lists = vendorsApi.util
    .selectCachedArgsForQuery(state, 'searchVendors')
    .map(filters => vendorsApi.endpoints.searchVendors.select(filters)(state));
  return findListedRecord(lists, id);
}

export const {
  useSearchVendorsInfiniteQuery,
  useGetVendorQuery,
  useCreateVendorMutation,
  useUpdateVendorMutation,
  useDeleteVendorMutation,
  useListLocalVendorsQuery,
} = vendorsApi;
