import type { AuthResponse } from '@sidetowel/shared';
import { API_PATHS } from '../services/api-paths';
import type { Device } from '../services/device';
import { ignoreFailure, readJson } from '../services/json-storage';
import { SessionServices } from '../services/session-services';
import type { QueuedRun } from '../services/sync/queued-run';
import { systemClock } from '../services/sync/sync-clock';
import { api, cacheRestored } from './api';
import type { AppThunk } from './create-store';
import { invalidateLocationTasks } from './endpoints/tasks';
import { clearQueryCache, readQueryCache } from './query-cache';
import {
  SESSION_STORAGE_KEY,
  sessionEnded,
  sessionStarted,
  type SessionState,
} from './session-slice';
import { queueChanged } from './sync-slice';

function listAcknowledgedIds({ run, receipt, uploadedFileIds }: QueuedRun): string[] {
  return receipt ? [run.id, ...uploadedFileIds] : [];
}

const publishQueue =
  (runs: QueuedRun[]): AppThunk<void> =>
  (dispatch, getState) => {
    const previousIds = new Set(getState().sync.runs.flatMap(listAcknowledgedIds));
    dispatch(queueChanged(runs));
    const changedLocationIds = runs
      .filter(queuedRun => listAcknowledgedIds(queuedRun).some(id => !previousIds.has(id)))
      .map(({ task }) => task.locationId);
    if (changedLocationIds.length > 0) dispatch(invalidateLocationTasks(changedLocationIds));
  };

const startSessionServices =
  (authorId: string, token: string): AppThunk =>
  (dispatch, _getState, services) => {
    const { client, device } = services;
    services.session?.syncEngine.stop();
    services.session = new SessionServices({
      authorId,
      token,
      client,
      device,
      clock: systemClock,
      onChange: runs => dispatch(publishQueue(runs)),
    });
    client.token = token;
    return services.session.start();
  };

async function clearCachedData({ storage, downloads }: Device): Promise<void> {
  await Promise.all([
    storage.removeItem(SESSION_STORAGE_KEY),
    clearQueryCache(storage),
    downloads.deleteAll(),
  ]);
}

/** Resumes the stored session, if any, without using the network. */
export const restoreSession =
  (): AppThunk =>
  async (dispatch, getState, { client, device }) => {
    const [token, stored, queries] = await Promise.all([
      device.tokenStorage.readToken(),
      readJson<SessionState>(device.storage, SESSION_STORAGE_KEY),
      readQueryCache(device.storage),
    ]);
    if (!token || !stored?.user) return;
    dispatch(cacheRestored({ ...getState().api, queries }));
    await dispatch(startSessionServices(stored.user.id, token));
    // The first queued run may already have been answered with a 401.
    if (client.token === token) dispatch(sessionStarted(stored));
  };

export const startSession =
  ({ token, user }: AuthResponse): AppThunk =>
  async (dispatch, _getState, { device }) => {
    // Covers a sign-out that was interrupted before it had cleared the previous user's data.
    await clearCachedData(device);
    await device.tokenStorage.writeToken(token);
    dispatch(api.util.resetApiState());
    await dispatch(startSessionServices(user.id, token));
    dispatch(sessionStarted({ user }));
  };

/** Clears the token and cached lists. The queue and drafts stay stored under their author. */
export const endSession =
  ({ wasRejected } = { wasRejected: false }): AppThunk =>
  async (dispatch, _getState, { client, device, session }) => {
    session?.syncEngine.stop();
    client.token = null;
    dispatch(sessionEnded({ wasRejected }));
    dispatch(queueChanged([]));
    dispatch(api.util.resetApiState());
    await Promise.all([device.tokenStorage.deleteToken(), clearCachedData(device)]);
  };

export const signOut =
  (): AppThunk =>
  (dispatch, _getState, { client }) => {
    // Not awaited: signing out must work offline, and an unused session expires on the server.
    void ignoreFailure(client.sendRequest({ method: 'POST', url: API_PATHS.signOut }));
    return dispatch(endSession());
  };

/** Ends the session of an account that the server has deleted, and leaves none of its data. */
export const eraseAccountFromDevice =
  (): AppThunk =>
  async (dispatch, _getState, { session }) => {
    await Promise.all([session?.eraseStoredRuns(), dispatch(endSession())]);
  };

/** Drops every cached query result. The session, queue and drafts are not affected. */
export const resetQueryCache =
  (): AppThunk =>
  (dispatch, _getState, { device }) => {
    dispatch(api.util.resetApiState());
    return clearQueryCache(device.storage);
  };
