import type { Member, UpdateMemberInput } from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';

const membersApi = api.injectEndpoints({
  endpoints: build => ({
    listMembers: build.query<Member[], void>({
      query: () => ({ url: API_PATHS.members, fetchesAllPages: true }),
      providesTags: ['Member'],
    }),
    updateMember: build.mutation<Member, UpdateMemberInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: API_PATHS.member(id), data }),
      // The member can be the signed-in user.
      invalidatesTags: ['Member', 'Invite', 'Task', 'Profile', 'Location'],
    }),
    removeMember: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: API_PATHS.member(id) }),
      invalidatesTags: ['Member', 'Invite', 'Task', 'Template'],
    }),
  }),
});

export const { useListMembersQuery, useUpdateMemberMutation, useRemoveMemberMutation } = membersApi;
