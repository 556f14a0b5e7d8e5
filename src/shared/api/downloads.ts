import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { millisecondsInDay } from 'date-fns/constants';
import type { ApiPath } from './apiPath';
import type { Scope } from './scope';

const MAX_FILE_AGE_MS = millisecondsInDay;
/** Keeps a name of 3-byte characters within the 255-byte limit of the file systems. */
const MAX_FILE_NAME_LENGTH = 80;

function hashText(text: string): string {
  return bytesToHex(sha256(text));
}

/** The directory that holds every file downloaded for the account. */
export function getDownloadDirectory(accountId: string): string {
  return `downloads/${hashText(accountId)}`;
}

function sanitizeFileName(fileName: string): string {
  return fileName.slice(-MAX_FILE_NAME_LENGTH).replace(/^\.*$|[^\p{L}\p{N} .()-]/gu, '_');
}

/** Returns the URI of a local copy of `path`, downloading it unless a recent copy exists. */
export async function downloadFile(
  scope: Omit<Scope, 'listCache'>,
  path: ApiPath,
  fileName: string,
): Promise<string> {
  const filePath = [
    getDownloadDirectory(scope.accountId),
    hashText(scope.organization + path.encoded),
    sanitizeFileName(fileName),
  ].join('/');

  const existingFile = await scope.services.fileSystem.findFile(filePath);
  if (existingFile && Date.now() - existingFile.modifiedAt < MAX_FILE_AGE_MS) {
    return existingFile.uri;
  }
  return scope.client.downloadFile(path, filePath);
}
