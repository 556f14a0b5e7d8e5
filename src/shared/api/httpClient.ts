import { RequestError, toApiError, type ApiError } from './apiError';
import {
  CONNECTION_DATA_REQUEST,
  mapAuthenticatedUser,
  type ConnectionDataResponse,
} from './connectionData';
import type { ApiRequest, ApiResponse, HttpClient, ListResponse } from './httpTypes';
import type { Identity } from './identity';
import { parseJsonBody } from './responseParsing';
import { getRequiredScope } from './tokenScopes';
import { createTransport, type TransportOptions } from './transport';

interface HttpClientOptions extends TransportOptions {
  /** Called when the service refuses the token itself, as opposed to one of its scopes. */
  onTokenRejected?: () => void;
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const transport = createTransport(options);
  let clockOffsetMs = 0;

  async function sendRequest<Body>(apiRequest: ApiRequest): Promise<ApiResponse<Body>> {
    const { status, headers, data } = await transport.sendRequest(apiRequest);
    const isJson = (apiRequest.responseType ?? 'json') === 'json';
    // Other responses, such as a file's content, can come from an HTTP cache with an old date.
    if (isJson && headers.date) {
      clockOffsetMs = Date.parse(headers.date as string) - Date.now();
    }
    return {
      body: (isJson ? parseJsonBody(status, data as string) : data) as Body,
      continuationToken: headers['x-ms-continuationtoken'] as string | undefined,
    };
  }

  async function getAuthenticatedUser(): Promise<Identity> {
    try {
      const { body } = await sendRequest<ConnectionDataResponse>(CONNECTION_DATA_REQUEST);
      return mapAuthenticatedUser(body, options.organization);
    } catch (error) {
      if (toApiError(error).kind === 'unauthorized') {
        options.onTokenRejected?.();
      }
      throw error;
    }
  }

  /** A missing scope also gives 401. If the token still identifies its user, that is the cause. */
  async function diagnoseUnauthorized(error: ApiError, routeTemplate: string): Promise<ApiError> {
    try {
      await getAuthenticatedUser();
      return { ...error, missingScope: getRequiredScope(routeTemplate) };
    } catch {
      return error;
    }
  }

  async function request<Body>(apiRequest: ApiRequest): Promise<ApiResponse<Body>> {
    try {
      return await sendRequest<Body>(apiRequest);
    } catch (error) {
      const apiError = toApiError(error);
      throw new RequestError(
        apiError.kind === 'unauthorized' && apiRequest.host !== 'globalIdentity'
          ? await diagnoseUnauthorized(apiError, apiRequest.path.template)
          : apiError,
      );
    }
  }

  async function requestBody<Body>(apiRequest: ApiRequest): Promise<Body> {
    return (await request<Body>(apiRequest)).body;
  }

  async function requestList<Item>(apiRequest: ApiRequest): Promise<Item[]> {
    return (await requestBody<ListResponse<Item>>(apiRequest)).value;
  }

  return {
    request,
    getAuthenticatedUser,
    toServiceTime: deviceTime => deviceTime + clockOffsetMs,
    close: transport.close,
    get: (path, rest) => requestBody({ method: 'GET', path, ...rest }),
    getList: (path, rest) => requestList({ method: 'GET', path, ...rest }),
    post: (path, body, rest) => requestBody({ method: 'POST', path, body, ...rest }),
    put: (path, body, rest) => requestBody({ method: 'PUT', path, body, ...rest }),
    patch: (path, body, rest) => requestBody({ method: 'PATCH', path, body, ...rest }),
    delete: (path, rest) => requestBody({ method: 'DELETE', path, ...rest }),

    // Bypasses `diagnoseUnauthorized`: avatar routes refuse some valid tokens.
    downloadFile: transport.downloadFile,
  };
}
