import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { setUpTestServer } from '../../test/support/test-server';
import { createPushCatcher } from '../server/push-catcher';
import { createNotifeePushService } from './notifee-push-service';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  requestPermission: jest.fn(),
  createChannel: jest.fn(async channel => channel.id),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
}));

const NOTIFICATION = {
  title: 'Overdue: Line check',
  body: 'Downtown',
  data: { kind: 'taskOverdue' },
};

const server = setUpTestServer();
let pushService;

beforeEach(() => {
  jest.spyOn(console, 'log').mockImplementation();
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  pushService = createNotifeePushService(server.url);
});

function waitForEvent() {
  return new Promise(resolve => {
    const unsubscribe = pushService.onMessage(event => {
      unsubscribe();
      resolve(event);
    });
  });
}

test('registers no token when the user refuses notifications', async () => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await pushService.register()).toBeNull();
});

test("receives the dev server's push for its own token only", async () => {
  const { sendPush } = createPushCatcher(server.messages);
  await sendPush({ ...NOTIFICATION, title: 'For another phone', token: 'another-token' });
  await sendPush({ ...NOTIFICATION, token: await pushService.register() });

  expect(await waitForEvent()).toEqual({ ...NOTIFICATION, wasOpened: false });
});

test('shows a notification that opens the app when pressed', async () => {
  await pushService.showLocal(NOTIFICATION);

  expect(notifee.displayNotification).toHaveBeenCalledWith({
    ...NOTIFICATION,
    android: { channelId: 'reminders', pressAction: { id: 'default' } },
  });
});

test('reports a pressed notification as opened', async () => {
  const pendingEvent = waitForEvent();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleEvent({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });

  expect(await pendingEvent).toEqual({ ...NOTIFICATION, wasOpened: true });
});

test('reports the notification that launched the app as opened', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });

  expect(await waitForEvent()).toEqual({ ...NOTIFICATION, wasOpened: true });
});
