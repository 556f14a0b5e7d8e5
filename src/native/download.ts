import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import type { DownloadRequest } from '../shared/services';
import { clearCookies } from './cookies';

/** Exceeds the HTTP client's own timeout, because a native timeout looks like being offline. */
const NATIVE_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 1000;

/** An image's `src` can hold an unencoded file name, which iOS 16 and earlier cannot parse. */
const INVALID_URL_CHARACTERS_PATTERN = /[^\w.~:/?#@!$&'()*+,;=%-]+/g;

function runDownloadJob({ url, headers, signal, onProgress }: DownloadRequest, toFile: string) {
  return new Promise<number>((resolve, reject) => {
    if (signal.aborted) {
      reject(new Error('The download was aborted before it started.'));
      return;
    }
    const { jobId, promise } = downloadFile({
      fromUrl: url.replace(INVALID_URL_CHARACTERS_PATTERN, encodeURIComponent),
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: NATIVE_TIMEOUT_MS,
      readTimeout: NATIVE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: onProgress,
      // iOS never settles `promise` after an interruption that it could resume.
      resumable: () => reject(new Error(`The download was interrupted: jobId=${jobId}`)),
    });
    promise.then(({ statusCode }) => resolve(statusCode), reject);

    // Android notices `stopDownload` only when more bytes arrive, so the rejection cannot wait.
    signal.addEventListener('abort', () => {
      stopDownload(jobId);
      reject(new Error(`The download was aborted: jobId=${jobId}`));
    });
  });
}

/** Streams the response to `absolutePath` and returns its HTTP status. */
export async function downloadToPath(request: DownloadRequest, absolutePath: string) {
  // The iOS downloader always uses the cookie jar that all accounts share.
  await clearCookies();
  try {
    return await runDownloadJob(request, absolutePath);
  } finally {
    await clearCookies();
  }
}
