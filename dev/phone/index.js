import '../../global.css';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { API_URL } from '../../config';
import { createPhoneDevice } from '../../device/phone-device';
import { createNotifeePushService } from './notifee-push-service';

// The iOS Simulator shares the computer's loopback, and `npm run android` forwards this port.
const DEV_SERVER_URL = 'http://127.0.0.1:3000';

const apiUrl = API_URL || DEV_SERVER_URL;
const device = createPhoneDevice(apiUrl);
const pushService = createNotifeePushService(apiUrl);

function DevApp() {
  return <App apiUrl={apiUrl} device={device} pushService={pushService} />;
}

AppRegistry.registerComponent(appName, () => DevApp);
