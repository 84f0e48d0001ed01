import './global.css';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { API_URL } from './config';
import { createPhoneDevice } from './device/phone-device';

const device = createPhoneDevice(API_URL);

function ReleaseApp() {
  return <App apiUrl={API_URL} device={device} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
