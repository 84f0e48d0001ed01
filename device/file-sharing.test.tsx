import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import fileSystem from '../test/support/fake-react-native-fs';
import { downloads } from './downloads';
import { shareFile, viewFile } from './file-sharing';

jest.mock('react-native-fs', () => jest.requireActual('../test/support/fake-react-native-fs'));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));

const FILE = { uri: 'file:///documents/a1.csv', name: 'Logs 1/8.csv', mime: 'text/csv' };

beforeEach(() => {
  jest.clearAllMocks();
  fileSystem.resetFileSystem();
  fileSystem.contentsByPath.set('/documents/a1.csv', 'rows');
});

test('a file is shared under its display name, without path separators', async () => {
  await shareFile(FILE);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/downloads/sharing/Logs%201-8.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('the same name can be shared twice', async () => {
  await shareFile(FILE);
  await shareFile(FILE);
  expect(Share.open).toHaveBeenCalledTimes(2);
});

test('shared copies are deleted with the downloads', async () => {
  await shareFile(FILE);
  await downloads.deleteAll();
  expect([...fileSystem.contentsByPath.keys()]).toEqual(['/documents/a1.csv']);
});

test('viewFile rejects when no app opens the type', async () => {
  viewDocument.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  await expect(viewFile(FILE)).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});
