import type {
  CreateLocationInput,
  Location,
  LocationDeletionPreview,
  NameConfirmationInput,
  UpdateLocationInput,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';

/** A location's schedule, archived state or deletion changes the lists of these resources. */
const DEPENDENT_TAGS = ['Task', 'Run', 'Reminder', 'Equipment', 'Service', 'Document'] as const;

type LocationWrite =
  (CreateLocationInput & { id?: undefined }) | (UpdateLocationInput & { id: string });

export const locationsApi = api.injectEndpoints({
  endpoints: build => ({
    listLocations: build.query<Location[], void>({
      query: () => ({ url: API_PATHS.locations, fetchesAllPages: true }),
      providesTags: ['Location'],
    }),
    /** Creates a location, or with an `id`, updates it. */
    saveLocation: build.mutation<Location, LocationWrite>({
      query: ({ id, ...data }) =>
        id
          ? { method: 'PATCH', url: API_PATHS.location(id), data }
          : { method: 'POST', url: API_PATHS.locations, data },
      // The next screen reads the saved location before the list has been refetched.
      async onQueryStarted(_, { dispatch, queryFulfilled }): Promise<void> {
        // The caller of the mutation shows its error.
        const result = await queryFulfilled.catch(() => null);
        if (!result) return;
        dispatch(
          locationsApi.util.updateQueryData('listLocations', undefined, locations => {
            const index = locations.findIndex(({ id }) => id === result.data.id);
            if (index === -1) locations.push(result.data);
            else locations[index] = result.data;
          }),
        );
      },
      invalidatesTags: ['Location', ...DEPENDENT_TAGS],
    }),
    previewLocationDeletion: build.query<LocationDeletionPreview, string>({
      query: id => ({ url: API_PATHS.locationDeletionPreview(id) }),
    }),
    deleteLocation: build.mutation<void, NameConfirmationInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'DELETE', url: API_PATHS.location(id), data }),
      invalidatesTags: ['Location', 'Template', 'Member', 'Invite', ...DEPENDENT_TAGS],
    }),
  }),
});

export const {
  useListLocationsQuery,
  useSaveLocationMutation,
  usePreviewLocationDeletionQuery,
  useDeleteLocationMutation,
} = locationsApi;
