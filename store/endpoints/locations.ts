import type { CreateLocationInput, Location, UpdateLocationInput } from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';

export const locationsApi = api.injectEndpoints({
  endpoints: build => ({
    listLocations: build.query<Location[], void>({
      query: () => ({ url: API_PATHS.locations, fetchesAllPages: true }),
      providesTags: ['Location'],
    }),
    createLocation: build.mutation<Location, CreateLocationInput>({
      query: data => ({ method: 'POST', url: API_PATHS.locations, data }),
      invalidatesTags: ['Location'],
    }),
    updateLocation: build.mutation<Location, UpdateLocationInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: API_PATHS.location(id), data }),
      invalidatesTags: ['Location', 'Task'],
    }),
  }),
});

export const { useListLocationsQuery, useCreateLocationMutation, useUpdateLocationMutation } =
  locationsApi;
