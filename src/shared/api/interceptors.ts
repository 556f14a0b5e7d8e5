import type { AxiosInstance, AxiosResponse } from 'axios';
import { RequestError } from './apiError';
import type { Credentials } from './httpTypes';
import { parseErrorResponse } from './responseParsing';
import { createThrottle } from './throttle';

declare module 'axios' {
  interface AxiosRequestConfig {
    throttledRetryCount?: number;
    hasRefreshedToken?: boolean;
  }
}

const MAX_THROTTLED_RETRIES = 3;

function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300 && status !== 203;
}

/**
 * Authorizes each attempt, and repeats it only when the service has refused it unprocessed: once
 * after a token refresh, and up to three times after a 429.
 */
export function installInterceptors(axiosInstance: AxiosInstance, credentials: Credentials): void {
  const throttle = createThrottle();

  axiosInstance.interceptors.request.use(async config => {
    await throttle.waitUntilAllowed();
    config.headers.Authorization = await credentials.getAuthorization();
    return config;
  });

  axiosInstance.interceptors.response.use(async (response: AxiosResponse<string | ArrayBuffer>) => {
    throttle.recordResponse(response);
    if (isSuccessStatus(response.status)) {
      return response;
    }

    const { config } = response;
    const { throttledRetryCount = 0, hasRefreshedToken = false } = config;
    const error = parseErrorResponse(response.status, response.data);

    if (error.kind === 'throttled' && throttledRetryCount < MAX_THROTTLED_RETRIES) {
      return axiosInstance.request({ ...config, throttledRetryCount: throttledRetryCount + 1 });
    }
    if (
      error.kind === 'unauthorized' &&
      !hasRefreshedToken &&
      (await credentials.refreshAuthorization(config.headers.Authorization as string))
    ) {
      return axiosInstance.request({ ...config, hasRefreshedToken: true });
    }
    throw new RequestError(error);
  });
}
