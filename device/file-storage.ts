import { copyFile, DocumentDirectoryPath, exists, mkdir } from 'react-native-fs';
import type { FileStorage } from '../services/device';
import { convertPathToUri, convertUriToPath, deletePath } from './file-system';

const FILES_DIRECTORY = `${DocumentDirectoryPath}/attachments`;

const getFilePath = (fileName: string) => `${FILES_DIRECTORY}/${fileName}`;
const getFileUri = (fileName: string) => convertPathToUri(getFilePath(fileName));

export const fileStorage: FileStorage = {
  async importFile(temporaryUri, fileName) {
    await mkdir(FILES_DIRECTORY);
    await copyFile(convertUriToPath(temporaryUri), getFilePath(fileName));
  },

  getUri: async fileName => getFileUri(fileName),

  async appendToForm(form, fileName, mime) {
    // React Native would report a missing file as a network error, which is retried.
    if (!(await exists(getFilePath(fileName))))
      throw new Error(`No stored file is named ${fileName}`);
    form.append('file', { uri: getFileUri(fileName), name: fileName, type: mime });
  },

  deleteFile: fileName => deletePath(getFilePath(fileName)),
};
