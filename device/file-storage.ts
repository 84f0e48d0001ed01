import { copyFile, DocumentDirectoryPath, mkdir } from 'react-native-fs';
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
    form.append('file', { uri: getFileUri(fileName), name: fileName, type: mime });
  },

  deleteFile: fileName => deletePath(getFilePath(fileName)),
};
