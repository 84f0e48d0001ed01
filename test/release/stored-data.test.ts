import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { Client } from 'pg';
import { createAppServices } from '../../services/app-services';
import { createStore } from '../../store/create-store';
import { restoreSession } from '../../store/session-thunks';
import { requireBody } from '../support/api-client';
import { createMemoryDevice } from '../support/memory-device';
import { startTestServer } from '../support/test-server';

const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures');

describe.each(readdirSync(FIXTURES_DIRECTORY))('the data stored by release %s', release => {
  const getPath = name => path.join(FIXTURES_DIRECTORY, release, name);
  const expectedResponses = JSON.parse(readFileSync(getPath('responses.json')));
  const phone = JSON.parse(readFileSync(getPath('phone.json')));
  let server, owner, services;

  async function restoreData({ DATABASE_URL, FILES_DIR }) {
    const client = new Client(DATABASE_URL);
    await client.connect();
    await client.query(readFileSync(getPath('database.sql'), 'utf8')).finally(() => client.end());
    await cp(getPath('files'), FILES_DIR, { recursive: true });
  }

  /** Starts the app offline on the stored phone. */
  async function startApp() {
    const device = Object.assign(createMemoryDevice(), { token: phone.token });
    device.setOnline(false);
    for (const [key, value] of Object.entries(phone.storage))
      device.storedValues.set(key, JSON.stringify(value));
    for (const [name, base64] of Object.entries(phone.files))
      device.storedFiles.set(name, Buffer.from(base64, 'base64'));
    services = createAppServices({ apiUrl: server.url, device });
    const store = createStore(services);
    await store.dispatch(restoreSession());
    return store;
  }

  beforeAll(async () => {
    server = await startTestServer({ restoreData });
    const login = { email: 'owner@example.com', password: 'correct horse' };
    owner = server.createClient(
      (await requireBody(server.createClient().post('/auth/signin', login))).token,
    );
  });
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(server.clock.now().getTime()));
  afterEach(() => {
    services?.session?.syncEngine.stop();
    jest.restoreAllMocks();
  });
  afterAll(() => server?.close());

  test.each(Object.keys(expectedResponses))('answers GET %s as it did', async url => {
    expect(await requireBody(owner.get(url))).toMatchObject(expectedResponses[url]);
  });

  test('serves its files', async () => {
    const [{ url, size }] = expectedResponses['/documents'].items[0].attachments;
    expect(await requireBody(owner.get(url))).toHaveLength(size);
  });

  test("opens the phone's draft", async () => {
    await startApp();
    const { answers } = services.session.drafts.findDraft(phone.draftTaskId);
    expect(Object.values(answers)).toMatchObject([{ text: '−4' }]);
  });

  test("sends the phone's queued run with its photo", async () => {
    const store = await startApp();
    const getQueuedRun = () => store.getState().sync.runs[0];
    await new Promise(resolve => {
      store.subscribe(() => getQueuedRun().syncState !== 'local' && resolve());
      services.device.setOnline(true);
    });
    expect(await requireBody(owner.get(`/task-runs/${getQueuedRun().run.id}`))).toMatchObject({
      authorName: 'Sam Staff',
      outcome: 'counted',
      answers: [{ value: 45, correctiveNote: 'Moved food to another unit' }],
      attachments: [{ received: true, mime: 'image/jpeg' }],
    });
  });
});
