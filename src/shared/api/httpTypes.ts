import type { AxiosProgressEvent } from 'axios';
import type { ServiceUrls } from '../services';
import type { ApiErrorKind } from './apiError';
import type { ApiPath } from './apiPath';
import type { Identity } from './identity';

export type QueryParams = Record<string, string | number | boolean | null | undefined>;

export interface RequestOptions {
  /** Defaults to `devOps`. Paths are below the organization on all hosts but `globalIdentity`. */
  host?: keyof ServiceUrls;
  /** `api-version` defaults to 7.1. Null and undefined values are not sent. */
  params?: QueryParams;
  headers?: Record<string, string>;
}

export interface ApiRequest extends RequestOptions {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: ApiPath;
  /** Sent as JSON. */
  body?: unknown;
  /** A value from `FileSystem.createUploadBody`, sent as raw bytes. */
  uploadBody?: unknown;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
  /** Defaults to `json`. */
  responseType?: 'json' | 'text' | 'arraybuffer';
  signal?: AbortSignal;
}

export interface ApiResponse<Body> {
  body: Body;
  /** The `x-ms-continuationtoken` header. Absent on the last page. */
  continuationToken?: string;
}

export interface ListResponse<Item> {
  count: number;
  value: Item[];
}

/** Sends requests as one account to one organization. Every method rejects with `RequestError`. */
export interface HttpClient {
  request<Body>(request: ApiRequest): Promise<ApiResponse<Body>>;
  get<Body>(path: ApiPath, options?: RequestOptions): Promise<Body>;
  /** Returns the `value` of a `{count, value}` response. */
  getList<Item>(path: ApiPath, options?: RequestOptions): Promise<Item[]>;
  post<Body>(path: ApiPath, body: unknown, options?: RequestOptions): Promise<Body>;
  put<Body>(path: ApiPath, body: unknown, options?: RequestOptions): Promise<Body>;
  patch<Body>(path: ApiPath, body: unknown, options?: RequestOptions): Promise<Body>;
  delete(path: ApiPath, options?: RequestOptions): Promise<unknown>;
  /** Saves the response to `filePath` without loading it into memory, and returns the file URI. */
  downloadFile(path: ApiPath, filePath: string): Promise<string>;
  getAuthenticatedUser(): Promise<Identity>;
  /** Converts a time of the device's clock to the service's, as of the latest JSON response. */
  toServiceTime(deviceTime: number): number;
  /** Aborts pending requests and refuses later ones. */
  close(): void;
}

export interface Credentials {
  /** Returns the value of the Authorization header. */
  getAuthorization(): Promise<string>;
  /** Replaces the token in `rejectedAuthorization`. Resolves false when it cannot be replaced. */
  refreshAuthorization(rejectedAuthorization: string): Promise<boolean>;
}

/** One finished HTTP attempt. It holds no name, id or token. */
export interface Exchange {
  method: string;
  host: keyof ServiceUrls;
  routeTemplate: string;
  /** The HTTP status, or the error kind when no response arrived. */
  outcome: number | ApiErrorKind;
  durationMs: number;
}
