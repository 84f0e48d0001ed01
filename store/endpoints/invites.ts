import type { CreateInviteInput, Invite, IssuedInvite } from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';

const invitesApi = api.injectEndpoints({
  endpoints: build => ({
    listInvites: build.query<Invite[], void>({
      query: () => ({ url: API_PATHS.invites, fetchesAllPages: true }),
      providesTags: ['Invite'],
    }),
    createInvite: build.mutation<IssuedInvite, CreateInviteInput>({
      query: data => ({ method: 'POST', url: API_PATHS.invites, data }),
      invalidatesTags: ['Invite'],
    }),
    resendInvite: build.mutation<IssuedInvite, string>({
      query: id => ({ method: 'POST', url: API_PATHS.resendInvite(id) }),
      invalidatesTags: ['Invite'],
    }),
    revokeInvite: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: API_PATHS.invite(id) }),
      invalidatesTags: ['Invite'],
    }),
  }),
});

export const {
  useListInvitesQuery,
  useCreateInviteMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
} = invitesApi;
