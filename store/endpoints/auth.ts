import type {
  AcceptInviteInput,
  AuthResponse,
  InvitePreview,
  PreviewInviteInput,
  RequestResetCodeInput,
  ResetPasswordInput,
  SignInInput,
  SignUpInput,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';

const authApi = api.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation<AuthResponse, SignInInput>({
      query: data => ({ method: 'POST', url: API_PATHS.signIn, data }),
    }),
    signUp: build.mutation<AuthResponse, SignUpInput>({
      query: data => ({ method: 'POST', url: API_PATHS.signUp, data }),
    }),
    previewInvite: build.query<InvitePreview, PreviewInviteInput>({
      query: data => ({ method: 'POST', url: API_PATHS.previewInvite, data }),
    }),
    acceptInvite: build.mutation<AuthResponse, AcceptInviteInput>({
      query: data => ({ method: 'POST', url: API_PATHS.acceptInvite, data }),
    }),
    requestResetCode: build.mutation<void, RequestResetCodeInput>({
      query: data => ({ method: 'POST', url: API_PATHS.requestPasswordReset, data }),
    }),
    resetPassword: build.mutation<AuthResponse, ResetPasswordInput>({
      query: data => ({ method: 'POST', url: API_PATHS.resetPassword, data }),
    }),
  }),
});

export const {
  useSignInMutation,
  useSignUpMutation,
  usePreviewInviteQuery,
  useLazyPreviewInviteQuery,
  useAcceptInviteMutation,
  useRequestResetCodeMutation,
  useResetPasswordMutation,
} = authApi;
