import type { Attachment } from '@sidetowel/shared';
import axios, { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { parseErrorResponse, UNREACHABLE_ERROR, type ApiError } from './api-error';
import { API_PATHS } from './api-paths';
import type { Device, DownloadRequest } from './device';
import { ListenerSet } from './listener-set';
import { getStoredFileName, type LocalFile } from './local-file';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest extends AxiosRequestConfig {
  /** Defaults to the current session's token. */
  token?: string | null;
  /** A reply without this `id` is treated as no reply. */
  expectedId?: string;
}

interface UploadOptions {
  token?: string;
  onProgress?(fraction: number): void;
}

const DOWNLOAD_ERROR_MESSAGES: Record<number, string> = { 403: 'Not allowed', 404: 'Not found' };

/** 410 Gone, so that the upload is not retried. */
const MISSING_FILE_ERROR: ApiError = {
  status: 410,
  message: 'The file is no longer on this phone',
};

/** A Wi-Fi login page answers any request with 200 and a body of its own. */
function isApiReply(status: number, body: unknown, expectedId?: string): boolean {
  if (typeof body !== 'object' || body === null) return status === 204 && !expectedId;
  return !expectedId || ('id' in body && body.id === expectedId);
}

function createAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Every method rejects with an `ApiError`. */
export class ApiClient {
  token: string | null = null;

  /** Notified when the server rejects the current session's token. */
  readonly sessionRejections = new ListenerSet();
  readonly successes = new ListenerSet();

  private readonly http: AxiosInstance;

  constructor(
    baseUrl: string,
    private readonly device: Pick<Device, 'files' | 'downloads'>,
    adapter?: AxiosAdapter,
  ) {
    this.http = axios.create({
      baseURL: baseUrl,
      adapter,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
  }

  async sendRequest<Body>({
    token = this.token,
    expectedId,
    ...config
  }: ApiRequest): Promise<Body> {
    const headers = { ...config.headers, ...createAuthorizationHeaders(token) };
    const { status, data } = await this.http.request<Body>({ ...config, headers }).catch(() => {
      throw UNREACHABLE_ERROR;
    });
    if (status >= 300) throw this.reportError(parseErrorResponse(status, data), token);
    if (!isApiReply(status, data, expectedId)) throw UNREACHABLE_ERROR;
    this.successes.notify();
    return data;
  }

  /** Times out after `REQUEST_TIMEOUT_MS` without progress, however long the whole upload takes. */
  async uploadFile(
    file: LocalFile,
    { token, onProgress }: UploadOptions = {},
  ): Promise<Attachment> {
    const form = new FormData();
    form.append('id', file.id);
    form.append('kind', file.kind);
    form.append('name', file.name);
    await this.device.files.appendToForm(form, getStoredFileName(file), file.mime).catch(() => {
      throw MISSING_FILE_ERROR;
    });

    const controller = new AbortController();
    const startTimeout = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    let timeout = startTimeout();
    return this.sendRequest<Attachment>({
      method: 'POST',
      url: API_PATHS.attachments,
      data: form,
      expectedId: file.id,
      token,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(timeout);
        timeout = startTimeout();
        onProgress?.(progress);
      },
    }).finally(() => clearTimeout(timeout));
  }

  /** Downloads through the device, so that the body never enters JavaScript. Returns a file URI. */
  async downloadFile(
    request: Pick<ApiRequest, 'url' | 'params'>,
    target: Pick<DownloadRequest, 'fileName' | 'onProgress'>,
  ): Promise<string> {
    const { token } = this;
    const status = await this.device.downloads
      .downloadFile({
        ...target,
        url: this.http.getUri(request),
        headers: createAuthorizationHeaders(token),
        timeoutMs: REQUEST_TIMEOUT_MS,
      })
      .catch(() => {
        throw UNREACHABLE_ERROR;
      });
    const uri = status === 200 && (await this.device.downloads.findUri(target.fileName));
    if (uri) return uri;
    throw this.reportError(
      { status, message: DOWNLOAD_ERROR_MESSAGES[status] ?? 'The download failed. Try again.' },
      token,
    );
  }

  private reportError(error: ApiError, token: string | null): ApiError {
    // A late 401 for the previous user's token must not sign out the current user.
    if (error.status === 401 && token !== null && token === this.token)
      this.sessionRejections.notify();
    return error;
  }
}
