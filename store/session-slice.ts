import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { User } from '@sidetowel/shared';
import { profileApi } from './endpoints/profile';

export const ALL_LOCATIONS = 'all';

export const SESSION_STORAGE_KEY = 'session';

export interface SessionState {
  user: User | null;
  /** A location id or `ALL_LOCATIONS`. Null until the user chooses. */
  locationSelection: string | null;
  /** True when the server, not the user, ended the last session. */
  wasRejected: boolean;
}

const initialState: SessionState = { user: null, locationSelection: null, wasRejected: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_, { payload }: PayloadAction<Partial<SessionState>>) => ({
      ...initialState,
      ...payload,
    }),
    sessionEnded: (_, { payload }: PayloadAction<{ wasRejected: boolean }>) => ({
      ...initialState,
      ...payload,
    }),
    locationSelected(state, { payload }: PayloadAction<string>) {
      state.locationSelection = payload;
    },
  },
  extraReducers: builder => {
    const { getProfile, saveProfile } = profileApi.endpoints;
    builder.addMatcher(
      isAnyOf(getProfile.matchFulfilled, saveProfile.matchFulfilled),
      (state, { payload }) => {
        // A response can arrive after its user has signed out.
        if (state.user?.id !== payload.id) return;
        // Every screen reads the user, so an unchanged profile must keep its identity.
        state.user = copyWithStructuralSharing(state.user, payload);
      },
    );
  },
});

export const { sessionStarted, sessionEnded, locationSelected } = sessionSlice.actions;
