import axios, { type AxiosAdapter } from 'axios';
import type { Services } from '../services';
import type { ApiPath } from './apiPath';
import { createAttemptRunner } from './attemptRunner';
import type { ApiRequest, Credentials, Exchange } from './httpTypes';
import { installInterceptors } from './interceptors';

export interface TransportOptions {
  services: Pick<Services, 'serviceUrls' | 'fileSystem'>;
  organization: string;
  credentials: Credentials;
  onExchange?: (exchange: Exchange) => void;
}

const ACCEPT_BY_RESPONSE_TYPE = {
  json: 'application/json',
  text: 'text/plain',
  arraybuffer: 'application/octet-stream',
};

function getContentType({ body, uploadBody }: ApiRequest): string | undefined {
  if (uploadBody !== undefined) {
    return 'application/octet-stream';
  }
  return body === undefined ? undefined : 'application/json';
}

/**
 * Turns requests into axios calls. URLs are built only from `serviceUrls` and `organization`, so
 * no request can carry the token to another host.
 */
export function createTransport(options: TransportOptions) {
  const { services, organization, credentials, onExchange } = options;
  const runner = createAttemptRunner(onExchange);
  const platformAdapter = axios.getAdapter(axios.defaults.adapter);
  const axiosInstance = axios.create({
    // Without this header, a bad token is redirected to a sign-in page instead of getting 401.
    headers: { 'X-TFS-FedAuthRedirect': 'Suppress' },
    // The native cookie jar is shared by all accounts.
    withCredentials: false,
    validateStatus: null,
    // The default transforms would serialize a `{uri}` upload and parse a raw `.json` file.
    transformRequest: [],
    transformResponse: [],
  });
  installInterceptors(axiosInstance, credentials);

  function getUrl({ host = 'devOps', path }: ApiRequest): string {
    const prefix = host === 'globalIdentity' ? '' : `/${encodeURIComponent(organization)}`;
    return `${services.serviceUrls[host]}${prefix}${path.encoded}`;
  }

  function sendRequest(request: ApiRequest) {
    const { responseType = 'json', onUploadProgress } = request;
    const adapter: AxiosAdapter = config =>
      runner.runAttempt(request, ({ signal, restartTimeout }) =>
        platformAdapter({
          ...config,
          signal,
          onUploadProgress:
            onUploadProgress &&
            (event => {
              restartTimeout();
              onUploadProgress(event);
            }),
        }),
      );

    return axiosInstance.request<string | ArrayBuffer>({
      adapter,
      method: request.method,
      url: getUrl(request),
      params: { 'api-version': '7.1', ...request.params },
      headers: {
        Accept: ACCEPT_BY_RESPONSE_TYPE[responseType],
        'Content-Type': getContentType(request),
        ...request.headers,
      },
      data: request.uploadBody ?? JSON.stringify(request.body),
      responseType: responseType === 'json' ? 'text' : responseType,
    });
  }

  /** Downloads natively, as an adapter, so that the interceptors apply to files too. */
  async function downloadFile(path: ApiPath, filePath: string): Promise<string> {
    const request: ApiRequest = { method: 'GET', path };
    const url = getUrl(request);
    const adapter: AxiosAdapter = async config => {
      const { status, uri } = await runner.runAttempt(request, ({ signal, restartTimeout }) =>
        services.fileSystem.downloadFile({
          url,
          headers: config.headers.toJSON(true),
          path: filePath,
          signal,
          onProgress: restartTimeout,
        }),
      );
      return { config, status, statusText: '', headers: {}, data: uri };
    };

    return (await axiosInstance.get<string>(url, { adapter, headers: { Accept: '*/*' } })).data;
  }

  return { sendRequest, downloadFile, close: () => runner.close() };
}
