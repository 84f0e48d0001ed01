import '../../global.css';
import './preview.css';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { browserDevice } from './browser-device';
import { API_URL, isAirplaneModeOn } from './preview-settings';

const httpAdapter: AxiosAdapter = config =>
  isAirplaneModeOn()
    ? Promise.reject(new AxiosError('Airplane mode', AxiosError.ERR_NETWORK))
    : axios.getAdapter('xhr')(config);

createRoot(document.querySelector('#root') as Element).render(
  <App apiUrl={API_URL} device={browserDevice} httpAdapter={httpAdapter} />,
);
