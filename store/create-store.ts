import {
  combineSlices,
  configureStore,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AppServices } from '../services/app-services';
import type { KeyValueStorage } from '../services/device';
import { ignoreFailure } from '../services/json-storage';
import { api } from './api';
import { createQueryCacheMiddleware } from './query-cache';
import { SESSION_STORAGE_KEY, sessionSlice } from './session-slice';
import { syncSlice } from './sync-slice';

const rootReducer = combineSlices(api, sessionSlice, syncSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;

function createSessionPersistenceMiddleware(
  storage: KeyValueStorage,
): Middleware<object, RootState> {
  return ({ getState }) =>
    next =>
    action => {
      const previous = getState().session;
      const result = next(action);
      const { session } = getState();
      if (session !== previous && session.user)
        void ignoreFailure(storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session)));
      return result;
    };
}

export function createStore(services: AppServices) {
  const { storage } = services.device;
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createSessionPersistenceMiddleware(storage),
        createQueryCacheMiddleware(storage),
        api.middleware,
      ),
  });
}
