import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { Networking, Platform } from 'react-native';
import { fileSystem } from '../../src/native/fileSystem';

/** File contents by absolute path. Like the library, the mock decodes no path. */
const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const findPaths = path =>
    [...mockFiles.keys()].filter(filePath => `${filePath}/`.startsWith(`${path}/`));

  function assertExists(path) {
    if (findPaths(path).length === 0) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
  }

  return {
    CachesDirectoryPath: '/cache',
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
    mkdir: jest.fn(),
    exists: async path => findPaths(path).length > 0,
    async stat(path) {
      assertExists(path);
      return { size: mockFiles.get(path).length, mtime: new Date(5000) };
    },
    async readDir(path) {
      assertExists(path);
      const depth = path.split('/').length + 1;
      const childPaths = findPaths(path).map(filePath => filePath.split('/', depth).join('/'));
      return [...new Set(childPaths)].map(childPath => ({
        path: childPath,
        size: mockFiles.get(childPath)?.length ?? 4096,
        isDirectory: () => !mockFiles.has(childPath),
      }));
    },
    async unlink(path) {
      assertExists(path);
      findPaths(path).forEach(filePath => mockFiles.delete(filePath));
    },
    async moveFile(sourcePath, targetPath) {
      if (mockFiles.has(targetPath)) {
        throw new Error(`An item with the same name already exists: ${targetPath}`);
      }
      mockFiles.set(targetPath, mockFiles.get(sourcePath));
      mockFiles.delete(sourcePath);
    },
  };
});

const PATH = 'downloads/maya/100% 计划 #1.pdf';
const ABSOLUTE_PATH = `/cache/${PATH}`;
const URI = 'file:///cache/downloads/maya/100%25%20%E8%AE%A1%E5%88%92%20%231.pdf';
const ATTACHMENT_URL = 'https://dev.azure.com/northwind/Mobile%20Apps/_apis/wit/attachments/1';
const JOB_ID = 7;

const cookieJar = new Set();

function mockResponse(statusCode, body) {
  downloadFile.mockImplementation(({ toFile }) => {
    mockFiles.set(toFile, body);
    // Only the iOS downloader has a cookie jar.
    if (Platform.OS === 'ios') {
      cookieJar.add('VstsSession');
    }
    return { jobId: JOB_ID, promise: Promise.resolve({ statusCode }) };
  });
}

/** Resolves with the options of the next job, whose promise never settles. */
function mockPendingJob() {
  return new Promise(resolve => {
    downloadFile.mockImplementation(options => {
      mockFiles.set(options.toFile, 'partial body');
      resolve(options);
      return { jobId: JOB_ID, promise: new Promise(() => {}) };
    });
  });
}

function startDownload({ url = ATTACHMENT_URL, signal = new AbortController().signal } = {}) {
  return fileSystem.downloadFile({ url, headers: {}, path: PATH, signal, onProgress: jest.fn() });
}

beforeEach(() => {
  mockFiles.clear();
  downloadFile.mockReset();
  jest.spyOn(Networking, 'clearCookies').mockImplementation(callback => {
    cookieJar.clear();
    callback(true);
  });
});

test('reads the size at a percent-encoded URI', async () => {
  mockFiles.set(ABSOLUTE_PATH, '12345');

  expect(await fileSystem.getFileSize(URI)).toBe(5);
});

test('deletes the file at a percent-encoded URI', async () => {
  mockFiles.set(ABSOLUTE_PATH, 'body');

  await fileSystem.deleteFile(URI);

  expect(mockFiles.size).toBe(0);
});

test('finds a file with its encoded URI and modification time', async () => {
  mockFiles.set(ABSOLUTE_PATH, 'body');

  expect(await fileSystem.findFile(PATH)).toEqual({ uri: URI, modifiedAt: 5000 });
});

test('finds no file in a deleted directory', async () => {
  mockFiles.set(ABSOLUTE_PATH, 'body');

  await fileSystem.deleteDirectory('downloads/maya');

  expect(await fileSystem.findFile(PATH)).toBeNull();
});

test('resolves when the directory to delete does not exist', async () => {
  await expect(fileSystem.deleteDirectory('downloads/maya')).resolves.toBeUndefined();
});

test('adds up the sizes of nested files', async () => {
  mockFiles.set('/cache/downloads/maya/avatars/image.png', '123');
  mockFiles.set('/cache/downloads/priya/notes.txt', '12345');

  expect(await fileSystem.getDirectorySize('downloads')).toBe(8);
});

test('reports a size of 0 for a missing directory', async () => {
  expect(await fileSystem.getDirectorySize('downloads')).toBe(0);
});

test('refuses to create an upload body for a missing file', async () => {
  await expect(fileSystem.createUploadBody(URI)).rejects.toThrow('ENOENT');
});

test('replaces an earlier download', async () => {
  mockFiles.set(ABSOLUTE_PATH, 'old body');
  mockResponse(200, 'new body');

  expect(await startDownload()).toEqual({ status: 200, uri: URI });
  expect([...mockFiles]).toEqual([[ABSOLUTE_PATH, 'new body']]);
});

test('discards the sign-in page that comes with status 203', async () => {
  mockResponse(203, '<html>Sign in</html>');

  expect(await startDownload()).toMatchObject({ status: 203 });
  expect(mockFiles.size).toBe(0);
});

test('encodes only the characters of a URL that are not yet encoded', async () => {
  mockResponse(200, 'body');

  await startDownload({ url: `${ATTACHMENT_URL}?fileName=图 [1].png` });

  const [{ fromUrl }] = downloadFile.mock.lastCall;
  expect(fromUrl).toBe(`${ATTACHMENT_URL}?fileName=%E5%9B%BE%20%5B1%5D.png`);
});

test('keeps no cookie from a download', async () => {
  mockResponse(200, 'body');

  await startDownload();

  expect(cookieJar.size).toBe(0);
});

test('stops an aborted job without waiting for the library', async () => {
  const controller = new AbortController();
  const pendingJob = mockPendingJob();
  const download = startDownload({ signal: controller.signal });
  await pendingJob;

  controller.abort();

  await expect(download).rejects.toThrow('aborted');
  expect(stopDownload).toHaveBeenCalledWith(JOB_ID);
});

test('starts no job after an abort', async () => {
  const controller = new AbortController();
  const download = startDownload({ signal: controller.signal });

  controller.abort();

  await expect(download).rejects.toThrow('aborted');
  expect(downloadFile).not.toHaveBeenCalled();
});

test('discards the partial body of an interrupted download', async () => {
  const pendingJob = mockPendingJob();
  const download = startDownload();

  (await pendingJob).resumable();

  await expect(download).rejects.toThrow('interrupted');
  expect(mockFiles.size).toBe(0);
});
