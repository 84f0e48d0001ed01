import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Rejects when the value cannot be stored. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type FileSource =
  'photo_camera' | 'photo_library' | 'video_camera' | 'video_library' | 'documents';

/** `uri` is temporary: the system may delete the file at any time. */
interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  size: number;
}

export type PickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'denied' | 'unavailable' };

/** A photo is returned as a JPEG of this quality whose longer side is at most this size. */
export const PHOTO_OPTIONS = { maxSidePx: 1600, quality: 0.7 } as const;

/** Files that survive restarts and app updates. They are addressed by name, never by path. */
export interface FileStorage {
  importFile(temporaryUri: string, fileName: string): Promise<void>;
  getUri(fileName: string): Promise<string>;
  /** Appends the file to a multipart body as the field `file`. Rejects when it does not exist. */
  appendToForm(form: FormData, fileName: string, mime: string): Promise<void>;
  /** Resolves when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  /** The longest time without progress. */
  timeoutMs: number;
  onProgress?(byteCount: number): void;
}

/** A cache of downloaded files, which the system may evict. */
export interface Downloads {
  /** Resolves to the HTTP status, and rejects if the transfer breaks. Only a whole 200 is kept. */
  downloadFile(request: DownloadRequest): Promise<number>;
  findUri(fileName: string): Promise<string | null>;
  deleteAll(): Promise<void>;
}

export interface FileReference {
  uri: string;
  name: string;
  mime: string;
}

export interface Links {
  /** Opens a `tel:` or `sms:` URL. Resolves to false when no app on the device handles it. */
  openUrl(url: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
  /** Calls `listener` with the link that launched the app, if any, and with each later one. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** Values are `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** Everything that the app needs from the phone. An entry point passes the implementation. */
export interface Device {
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  files: FileStorage;
  downloads: Downloads;
  links: Links;
  /** The platform's picker, which is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  pickFile(source: FileSource): Promise<PickResult>;
  /** Opens the system share sheet. Dismissing the sheet is not an error. */
  shareFile(file: FileReference): Promise<void>;
  /** Opens the system viewer. Rejects when no app can show the file. */
  viewFile(file: FileReference): Promise<void>;
  copyText(text: string): Promise<void>;
  createUuid(): string;
  hideSplashScreen(): Promise<void>;
}
