import type { UpdateProfileInput, User } from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';

export const profileApi = api.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<User, void>({
      query: () => ({ url: API_PATHS.profile }),
      providesTags: ['Profile'],
    }),
    saveProfile: build.mutation<User, UpdateProfileInput>({
      query: data => ({ method: 'PATCH', url: API_PATHS.profile, data }),
    }),
  }),
});

export const { useGetProfileQuery, useSaveProfileMutation } = profileApi;
