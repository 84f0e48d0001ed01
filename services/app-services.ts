import type { AxiosAdapter } from 'axios';
import { ApiClient } from './api-client';
import type { Device } from './device';
import type { DraftStore } from './drafts/draft-store';
import type { PushService } from './push-service';
import type { SyncEngine } from './sync/sync-engine';

/** Everything that an entry point passes to `App`. */
export interface AppOptions {
  apiUrl: string;
  device: Device;
  /** Without one, reminders reach the inbox and email only. */
  pushService?: PushService;
  /** Defaults to the network. */
  httpAdapter?: AxiosAdapter;
}

/** The services that belong to the signed-in user. */
export interface SessionServices {
  syncEngine: SyncEngine;
  drafts: DraftStore;
}

export interface AppServices extends Pick<AppOptions, 'device' | 'pushService'> {
  client: ApiClient;
  /** Those of the latest session. Null until the first sign-in. */
  session: SessionServices | null;
}

export function createAppServices({
  apiUrl,
  device,
  pushService,
  httpAdapter,
}: AppOptions): AppServices {
  return { device, pushService, client: new ApiClient(apiUrl, device, httpAdapter), session: null };
}
