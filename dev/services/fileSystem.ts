import type { FileSystem } from '../../src/shared/services/types';

interface FakeFile {
  content: Blob;
  path: string;
  modifiedAt: number;
}

/** An in-memory file system whose URIs are object URLs, which a browser can display. */
export function createFakeFileSystem() {
  const filesByUri = new Map<string, FakeFile>();

  function addFile(path: string, content: Blob): string {
    const uri = URL.createObjectURL(content);
    filesByUri.set(uri, { content, path, modifiedAt: Date.now() });
    return uri;
  }

  function getContent(uri: string): Blob {
    const file = filesByUri.get(uri);
    if (!file) {
      throw new Error(`No file exists at uri "${uri}".`);
    }
    return file.content;
  }

  function listFiles(directoryPath: string) {
    return [...filesByUri].filter(([, file]) => file.path.startsWith(`${directoryPath}/`));
  }

  const fileSystem: FileSystem = {
    getFileSize: async uri => getContent(uri).size,
    createUploadBody: async uri => getContent(uri),

    async deleteFile(uri) {
      filesByUri.delete(uri);
    },

    async downloadFile({ url, headers, path, signal }) {
      const response = await fetch(url, { headers, signal });
      const content = await response.blob();
      return {
        status: response.status,
        uri: response.status === 200 ? addFile(path, content) : '',
      };
    },

    async findFile(path) {
      const entry = [...filesByUri].findLast(([, file]) => file.path === path);
      return entry ? { uri: entry[0], modifiedAt: entry[1].modifiedAt } : null;
    },

    async getDirectorySize(path) {
      return listFiles(path).reduce((byteCount, [, file]) => byteCount + file.content.size, 0);
    },

    async deleteDirectory(path) {
      listFiles(path).forEach(([uri]) => filesByUri.delete(uri));
    },
  };

  return { ...fileSystem, filesByUri, addFile };
}
