import type { AxiosAdapter } from 'axios';
import { ApiClient } from './api-client';
import type { Device } from './device';
import type { PushService } from './push-service';
import type { SessionServices } from './session-services';

/** Everything that an entry point passes to `App`. */
export interface AppOptions {
  apiUrl: string;
  device: Device;
  /** Without one, reminders reach the inbox and email only. */
  pushService?: PushService;
  /** Defaults to the network. */
  httpAdapter?: AxiosAdapter;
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
