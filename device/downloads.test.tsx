import fileSystem from '../test/support/fake-react-native-fs';
import { downloads } from './downloads';

jest.mock('react-native-fs', () => jest.requireActual('../test/support/fake-react-native-fs'));
jest.mock('react-native-get-random-values', () => ({}));

const REQUEST = {
  url: 'https://sidetowel.example/logs.csv',
  headers: { Authorization: 'Bearer token' },
  fileName: 'Oak St #2.csv',
  timeoutMs: 15_000,
};

function mockTransfer(runTransfer) {
  fileSystem.downloadFile.mockImplementation(options => ({ promise: runTransfer(options) }));
}

function mockResponse(statusCode, body) {
  mockTransfer(async ({ toFile }) => {
    if (body) fileSystem.writeNewFile(toFile, body);
    return { statusCode };
  });
}

const listFileContents = () => [...fileSystem.contentsByPath.values()];

beforeEach(fileSystem.resetFileSystem);

test('a 200 is stored and found under an encoded URI', async () => {
  mockResponse(200, 'rows');
  expect(await downloads.downloadFile(REQUEST)).toBe(200);
  expect(await downloads.findUri(REQUEST.fileName)).toBe(
    'file:///caches/downloads/Oak%20St%20%232.csv',
  );
});

test.each([
  [206, 'some rows'],
  [401, undefined],
])('a %i resolves to its status and leaves no file', async (status, body) => {
  mockResponse(status, body);
  expect(await downloads.downloadFile(REQUEST)).toBe(status);
  expect(listFileContents()).toEqual([]);
});

test('a failed transfer rejects and leaves no partial file', async () => {
  mockTransfer(async ({ toFile }) => {
    fileSystem.writeNewFile(toFile, 'some rows');
    throw new Error('unexpected end of stream');
  });
  await expect(downloads.downloadFile(REQUEST)).rejects.toThrow('unexpected end of stream');
  expect(listFileContents()).toEqual([]);
});

test('a resumable interruption rejects although the library never settles', async () => {
  mockTransfer(({ resumable }) => new Promise(() => resumable()));
  await expect(downloads.downloadFile(REQUEST)).rejects.toThrow('interrupted');
});

test('a file is not found while its transfer is running', async () => {
  let uriDuringTransfer;
  mockTransfer(async ({ toFile }) => {
    fileSystem.writeNewFile(toFile, 'some rows');
    uriDuringTransfer = await downloads.findUri(REQUEST.fileName);
    return { statusCode: 200 };
  });
  await downloads.downloadFile(REQUEST);
  expect(uriDuringTransfer).toBeNull();
});

test('the timeout applies to connecting and to each read', async () => {
  mockResponse(200, 'rows');
  await downloads.downloadFile(REQUEST);
  expect(fileSystem.downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ connectionTimeout: 15_000, readTimeout: 15_000 }),
  );
});

test('progress is reported in bytes', async () => {
  const onProgress = jest.fn();
  mockTransfer(async ({ toFile, begin, progress }) => {
    begin({ statusCode: 200 });
    progress({ bytesWritten: 4096, contentLength: -1 });
    fileSystem.writeNewFile(toFile, 'rows');
    return { statusCode: 200 };
  });
  await downloads.downloadFile({ ...REQUEST, onProgress });
  expect(onProgress.mock.calls).toEqual([[0], [4096]]);
});

test('a later download replaces the file', async () => {
  mockResponse(200, 'old rows');
  await downloads.downloadFile(REQUEST);
  mockResponse(200, 'new rows');
  await downloads.downloadFile(REQUEST);
  expect(listFileContents()).toEqual(['new rows']);
});

test('concurrent downloads of one file both succeed', async () => {
  mockResponse(200, 'rows');
  const statuses = await Promise.all([
    downloads.downloadFile(REQUEST),
    downloads.downloadFile(REQUEST),
  ]);
  expect(statuses).toEqual([200, 200]);
});

test('deleteAll removes the downloaded files', async () => {
  mockResponse(200, 'rows');
  await downloads.downloadFile(REQUEST);
  await downloads.deleteAll();
  expect(listFileContents()).toEqual([]);
});

test('deleteAll resolves before the first download', async () => {
  await expect(downloads.deleteAll()).resolves.toBeUndefined();
});
