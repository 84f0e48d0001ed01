import { MEGABYTE } from '@sidetowel/shared';
import { screen } from '@testing-library/react-native';
import { buildItem } from '../../dev/fake-api/seed-tables';
import { PICKED_PHOTO } from '../../test/support/memory-device';
import { setUpScreenDriver } from '../../test/support/screen-driver';

const app = setUpScreenDriver();

async function takePhoto({ required }) {
  await app.openTask({ items: [buildItem({ label: 'Display', type: 'photo', required })] });
  await app.press('Display');
  await app.press('Take photo');
}

test("a photo is copied out of the picker's directory at once, and previewed", async () => {
  await takePhoto({ required: true });
  const [fileName] = app.device.storedFiles.keys();
  expect(screen.getByLabelText('Photo')).toHaveProp('source', { uri: `file:///${fileName}` });
});

describe('with camera permission denied', () => {
  beforeEach(() => {
    app.device.pickResult = { status: 'denied' };
  });

  test('the message says how to allow it', async () => {
    await takePhoto({ required: true });
    expect(screen.getByRole('alert')).toHaveTextContent(
      /open Settings, choose Sidetowel and allow Camera/,
    );
  });

  test('a task with an optional photo can be submitted', async () => {
    await takePhoto({ required: false });
    await app.press('Submit');
    expect(app.api.tables['task-runs']).toHaveLength(1);
  });

  test('a required photo blocks Submit and cannot be skipped', async () => {
    await takePhoto({ required: true });
    await app.press('Submit');
    expect(screen.getByText('Finish “Display” to submit')).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't do this")).toBeNull();
  });
});

test.each([
  ['Take a photo', 'image/jpeg', 10],
  ['Choose a file', 'application/pdf', 20],
  ['Choose a video', 'video/mp4', 50],
])('"%s" refuses an oversized %s and names the %d MB limit', async (action, mime, megabytes) => {
  const file = { ...PICKED_PHOTO, mime, size: megabytes * MEGABYTE + 1 };
  app.device.pickResult = { status: 'picked', file };
  await app.openTask();
  await app.press('Add a photo, video or file');
  await app.pressInSheet(action);
  expect(screen.getByRole('alert')).toHaveTextContent(new RegExp(`The limit is ${megabytes} MB`));
  expect(app.device.storedFiles.size).toBe(0);
});
