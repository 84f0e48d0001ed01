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
}

interface UploadOptions {
  token?: string;
  onProgress?(fraction: number): void;
}

const DOWNLOAD_ERROR_MESSAGES: Record<number, string> = { 403: 'Not allowed', 404: 'Not found' };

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

  async sendRequest<Body>({ token = this.token, ...config }: ApiRequest): Promise<Body> {
    const headers = { ...config.headers, ...createAuthorizationHeaders(token) };
    const { status, data } = await this.http.request<Body>({ ...config, headers }).catch(() => {
      throw UNREACHABLE_ERROR;
    });
    if (status >= 300) throw this.reportError(parseErrorResponse(status, data), token);
    // A Wi-Fi login page answers any request with 200 and HTML.
    if (status !== 204 && typeof data !== 'object') throw UNREACHABLE_ERROR;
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
    await this.device.files.appendToForm(form, getStoredFileName(file), file.mime);

    const controller = new AbortController();
    const startTimeout = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    let timeout = startTimeout();
    return this.sendRequest<Attachment>({
      method: 'POST',
      url: API_PATHS.attachments,
      data: form,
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
