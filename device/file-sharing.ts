import { viewDocument } from '@react-native-documents/viewer';
import { copyFile, mkdir } from 'react-native-fs';
import Share from 'react-native-share';
import type { FileReference } from '../services/device';
import { DOWNLOADS_DIRECTORY } from './downloads';
import { convertPathToUri, convertUriToPath, deletePath } from './file-system';

/** Inside the downloads cache, which Android's share provider can read and a sign-out deletes. */
const SHARING_DIRECTORY = `${DOWNLOADS_DIRECTORY}/sharing`;

/** Shares a copy, because the receiving app takes the file's name from its path. */
export async function shareFile({ uri, name, mime }: FileReference): Promise<void> {
  const copyPath = `${SHARING_DIRECTORY}/${name.replace(/[/\\:#?%]/g, '-')}`;
  await mkdir(SHARING_DIRECTORY);
  await deletePath(copyPath);
  await copyFile(convertUriToPath(uri), copyPath);
  await Share.open({ url: convertPathToUri(copyPath), type: mime, failOnCancel: false });
}

export async function viewFile({ uri, name, mime }: FileReference): Promise<void> {
  await viewDocument({ uri, mimeType: mime, headerTitle: name });
}
