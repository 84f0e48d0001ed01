import type {
  ChangePasswordInput,
  DeleteRequestInput,
  NameConfirmationInput,
  RenameOrganizationInput,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';

const accountApi = api.injectEndpoints({
  endpoints: build => ({
    changePassword: build.mutation<void, ChangePasswordInput>({
      query: data => ({ method: 'POST', url: API_PATHS.password, data }),
    }),
    requestDataDeletion: build.mutation<void, DeleteRequestInput>({
      query: data => ({ method: 'POST', url: API_PATHS.deleteRequest, data }),
    }),
    renameOrganization: build.mutation<void, RenameOrganizationInput>({
      query: data => ({ method: 'PATCH', url: API_PATHS.organization, data }),
      invalidatesTags: ['Profile'],
    }),
    deleteOrganization: build.mutation<void, NameConfirmationInput>({
      query: data => ({ method: 'DELETE', url: API_PATHS.organization, data }),
    }),
  }),
});

export const {
  useChangePasswordMutation,
  useRequestDataDeletionMutation,
  useRenameOrganizationMutation,
  useDeleteOrganizationMutation,
} = accountApi;
