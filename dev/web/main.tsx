import '../../global.css';
import './preview.css';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { browserDevice } from './browser-device';
import { createBrowserPushService } from './browser-push-service';
import { API_URL, isAirplaneModeOn, PREVIEW_PARAMS } from './preview-settings';

const httpAdapter: AxiosAdapter = config =>
  isAirplaneModeOn()
    ? Promise.reject(new AxiosError('Airplane mode', AxiosError.ERR_NETWORK))
    : axios.getAdapter('xhr')(config);

// `?push=none` previews a build without push, and `?push=refused` a phone that refuses it.
const pushMode = PREVIEW_PARAMS.get('push');
const http = axios.create({ baseURL: API_URL, adapter: httpAdapter });
const pushService =
  pushMode === 'none' ? undefined : createBrowserPushService(http, pushMode !== 'refused');

createRoot(document.querySelector('#root') as Element).render(
  <App
    apiUrl={API_URL}
    device={browserDevice}
    pushService={pushService}
    httpAdapter={httpAdapter}
  />,
);
