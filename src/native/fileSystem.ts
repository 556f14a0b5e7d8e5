import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { nanoid } from '@reduxjs/toolkit';
import type { FileSystem } from '../shared/services';
import { downloadToPath } from './download';

const FILE_SCHEME = 'file://';

/** The library strips the scheme from a URI, but does not decode it. */
function decodeFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

function encodeFileUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

function resolveCachePath(path: string): string {
  return `${CachesDirectoryPath}/${path}`;
}

async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

async function sumFileSizes(absolutePath: string): Promise<number> {
  const entries = await readDir(absolutePath);
  const sizes = await Promise.all(
    entries.map(async entry => (entry.isDirectory() ? sumFileSizes(entry.path) : entry.size)),
  );
  return sizes.reduce((total, size) => total + size, 0);
}

export const fileSystem: FileSystem = {
  getFileSize: async uri => (await stat(decodeFileUri(uri))).size,
  deleteFile: uri => deleteIfExists(decodeFileUri(uri)),
  deleteDirectory: path => deleteIfExists(resolveCachePath(path)),

  async createUploadBody(uri) {
    // For an unreadable body, XMLHttpRequest on iOS emits no event at all. `stat` rejects instead.
    await stat(decodeFileUri(uri));
    return { uri };
  },

  async getDirectorySize(path) {
    const absolutePath = resolveCachePath(path);
    return (await exists(absolutePath)) ? sumFileSizes(absolutePath) : 0;
  },

  async findFile(path) {
    const absolutePath = resolveCachePath(path);
    if (!(await exists(absolutePath))) {
      return null;
    }
    const { mtime } = await stat(absolutePath);
    return { uri: encodeFileUri(absolutePath), modifiedAt: mtime.getTime() };
  },

  async downloadFile(request) {
    const absolutePath = resolveCachePath(request.path);
    const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
    // The library also saves a partial body, and the sign-in page that comes with status 203.
    const temporaryPath = `${directory}/${nanoid()}.part`;

    await mkdir(directory);
    try {
      const status = await downloadToPath(request, temporaryPath);
      if (status === 200) {
        // On iOS, `moveFile` does not overwrite.
        await deleteIfExists(absolutePath);
        await moveFile(temporaryPath, absolutePath);
      }
      return { status, uri: encodeFileUri(absolutePath) };
    } finally {
      await deleteIfExists(temporaryPath);
    }
  },
};
