import { DeviceEventEmitter, Networking } from 'react-native';
import { fileSystem } from '../../src/native/fileSystem';
import { serviceUrls } from '../../src/native/serviceUrls';
import { apiPath } from '../../src/shared/api/apiPath';

jest.mock('@dr.pogodin/react-native-fs', () => ({ stat: async () => ({ size: 1000 }) }));

// Other tests reach the fake through fetch. A phone uses React Native's XMLHttpRequest, which axios
// selects if the global exists when axios loads.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { createHttpClient } = require('../../src/shared/api/httpClient');

const FILE_URI = 'file:///cache/1b7c/attachment';
const REQUEST_ID = 1;

/** Resolves once the upload has reached the native networking module. */
async function startUpload() {
  const pendingRequest = new Promise(resolve => {
    jest.spyOn(Networking, 'sendRequest').mockImplementation((...args) => {
      const [, , , headers, body, , , timeoutMs, onCreated, withCredentials] = args;
      onCreated(REQUEST_ID);
      resolve({ headers, body, timeoutMs, withCredentials });
    });
  });
  const client = createHttpClient({
    services: { serviceUrls, fileSystem },
    organization: 'northwind',
    credentials: { getAuthorization: async () => 'Bearer token' },
  });
  const outcome = client
    .request({
      method: 'POST',
      path: apiPath`/_apis/wit/attachments`,
      uploadBody: await fileSystem.createUploadBody(FILE_URI),
      onUploadProgress: jest.fn(),
    })
    .catch(error => error.apiError);

  return { nativeRequest: await pendingRequest, outcome };
}

function emitResponse(text) {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, 201, {}]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, text]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, null]);
}

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  jest.spyOn(Networking, 'abortRequest').mockReset();
});

test('hands the file to native code as a URI', async () => {
  const { nativeRequest } = await startUpload();

  expect(nativeRequest.body).toEqual({ uri: FILE_URI });
  expect(nativeRequest.headers['content-type']).toBe('application/octet-stream');
});

test('sends no cookies', async () => {
  const { nativeRequest } = await startUpload();

  expect(nativeRequest.withCredentials).toBe(false);
});

test('disables the native timeout, which Android reports as a network error', async () => {
  const { nativeRequest } = await startUpload();

  expect(nativeRequest.timeoutMs).toBe(0);
});

test('times out after 30 seconds without progress', async () => {
  const { outcome } = await startUpload();

  jest.advanceTimersByTime(30_000);

  expect(await outcome).toEqual({ kind: 'timeout' });
  expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('completes a slow upload that makes progress', async () => {
  const { outcome } = await startUpload();

  jest.advanceTimersByTime(20_000);
  DeviceEventEmitter.emit('didSendNetworkData', [REQUEST_ID, 500, 1000]);
  jest.advanceTimersByTime(20_000);
  emitResponse('{"id": "1b7c"}');

  expect(await outcome).toEqual({ body: { id: '1b7c' } });
});

test('reports a lost connection as a network error', async () => {
  const { outcome } = await startUpload();

  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, 'Connection reset']);

  expect(await outcome).toEqual({ kind: 'network' });
});
