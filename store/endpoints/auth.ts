import type { AuthResponse, SignInInput, SignUpInput } from '@sidetowel/shared';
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
  }),
});

export const { useSignInMutation, useSignUpMutation } = authApi;
