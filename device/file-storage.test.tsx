import fileSystem from '../test/support/fake-react-native-fs';
import { fileStorage } from './file-storage';

jest.mock('react-native-fs', () => jest.requireActual('../test/support/fake-react-native-fs'));

beforeEach(fileSystem.resetFileSystem);

test.each([
  ['file:///inbox/Caf%C3%A9%20permit.pdf', '/inbox/Café permit.pdf'],
  ['content://media/document%3A42', 'content://media/document%3A42'],
])('%s is copied into the documents directory', async (uri, sourcePath) => {
  fileSystem.contentsByPath.set(sourcePath, 'permit');
  await fileStorage.importFile(uri, 'a1.pdf');
  expect(fileSystem.contentsByPath.get('/documents/attachments/a1.pdf')).toBe('permit');
});

test('importFile rejects when the temporary file is gone', async () => {
  await expect(fileStorage.importFile('file:///inbox/a.pdf', 'a1.pdf')).rejects.toThrow('ENOENT');
});

test("a file is appended in the shape that React Native's FormData uploads", async () => {
  fileSystem.contentsByPath.set('/documents/attachments/a1.jpeg', 'photo');
  const form = { append: jest.fn() };
  await fileStorage.appendToForm(form, 'a1.jpeg', 'image/jpeg');
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/attachments/a1.jpeg',
    name: 'a1.jpeg',
    type: 'image/jpeg',
  });
});

test('appendToForm rejects for a missing file', async () => {
  await expect(fileStorage.appendToForm(new FormData(), 'a1.jpeg', 'image/jpeg')).rejects.toThrow(
    'No stored file is named a1.jpeg',
  );
});

test('deleteFile removes the file', async () => {
  fileSystem.contentsByPath.set('/documents/attachments/a1.pdf', 'permit');
  await fileStorage.deleteFile('a1.pdf');
  expect(fileSystem.contentsByPath.size).toBe(0);
});

test('deleteFile resolves for a missing file', async () => {
  await expect(fileStorage.deleteFile('a1.pdf')).resolves.toBeUndefined();
});
