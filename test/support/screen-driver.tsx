import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, Modal } from 'react-native';
import { App } from '../../App';
import { FakeApi } from '../../dev/fake-api/fake-api';
import { FAULTS } from '../../dev/fake-api/faults';
import { buildTask, FAKE_USERS } from '../../dev/fake-api/seed-tables';
import { ListenerSet } from '../../services/listener-set';
import { SESSION_STORAGE_KEY } from '../../store/session-slice';
import { getKeyLabel } from './keypad-labels';
import { createMemoryDevice } from './memory-device';

/** Monday, March 1, 2027, 09:00 in New York. */
const START_INSTANT = '2027-03-01T14:00:00Z';

/** Redux batches its notifications by frame, and each render can start another request. */
const SETTLE_FRAME_COUNT = 6;
const FRAME_MS = 16;

async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let frame = 0; frame < SETTLE_FRAME_COUNT; frame += 1)
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function pressKeys(keys) {
  for (const key of keys) await press(getKeyLabel(key));
}

async function submitReading(keys) {
  await pressKeys(keys);
  await press('Submit');
}

/** Presses a button that closes the open sheet, and sends the event with which iOS confirms that. */
async function pressInSheet(name) {
  const sheet = screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible);
  fireEvent.press(within(sheet).getByRole('button', { name }));
  act(() => sheet.props.onDismiss());
  await advanceTime();
}

function createScreenDriver() {
  const api = new FakeApi();
  const device = createMemoryDevice();
  const appStateListeners = new ListenerSet();
  AppState.addEventListener.mockImplementation((_type, listener) => ({
    remove: appStateListeners.subscribe(listener),
  }));

  async function launch() {
    render(<App apiUrl="http://api.test" device={device} httpAdapter={api.adapter} />);
    await advanceTime();
  }

  /** Launches the app with a stored session for `user`. */
  async function open(user = FAKE_USERS.staff) {
    device.token = user.id;
    device.storedValues.set(SESSION_STORAGE_KEY, JSON.stringify({ user }));
    await launch();
  }

  async function openTaskList(user) {
    await open(user);
    await press('Tasks', 'tab');
  }

  return {
    api,
    device,
    advanceTime,
    press,
    pressKeys,
    pressInSheet,
    submitReading,
    fillField,
    launch,
    open,
    openTaskList,

    /** Makes a task with `overrides` the only one, opens it from the list, and returns its row. */
    async openTask(overrides, user) {
      const task = buildTask(overrides);
      api.tables.tasks = [task];
      await openTaskList(user);
      await press(task.title);
      return task;
    },

    async restart() {
      screen.unmount();
      await launch();
    },

    async signIn({ email }) {
      await fillField('Email', email);
      await fillField('Password', 'correct horse');
      await press('Sign in');
    },

    async changeAppState(state) {
      act(() => appStateListeners.notify(state));
      await advanceTime();
    },

    async setOnline(isOnline) {
      if (isOnline) api.clearFaults();
      else api.setFault(FAULTS.networkError);
      act(() => device.setOnline(isOnline));
      await advanceTime();
    },
  };
}

/** Gives each test the real `App` on a new in-memory API and device, under fake timers. */
export function setUpScreenDriver() {
  const app = {};
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(START_INSTANT) });
    Object.assign(app, createScreenDriver());
  });
  return app;
}
