import type { Member } from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';

const membersApi = api.injectEndpoints({
  endpoints: build => ({
    listMembers: build.query<Member[], void>({
      query: () => ({ url: API_PATHS.members, fetchesAllPages: true }),
      providesTags: ['Member'],
    }),
  }),
});

export const { useListMembersQuery } = membersApi;
