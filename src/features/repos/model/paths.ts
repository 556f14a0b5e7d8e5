import { decodeUrlSegment } from '../../../shared/utils/decodeUrlSegment';

export const ROOT_PATH = '/';

export function getPathSegments(path: string): string[] {
  return path.split('/').filter(Boolean);
}

export function joinPathSegments(segments: string[]): string {
  return ROOT_PATH + segments.join('/');
}

export function getFileName(path: string): string {
  return getPathSegments(path).at(-1) ?? '';
}

/** Returns `path` as users see it, without the leading slash. */
export function formatPath(path: string): string {
  return getPathSegments(path).join('/');
}

/** Returns the directory of `path` as users see it. It is empty for the root. */
export function formatDirectory(path: string): string {
  return getPathSegments(path).slice(0, -1).join('/');
}

export function getParentPath(path: string): string {
  return ROOT_PATH + formatDirectory(path);
}

/** True for the formats that `Image` decodes on both platforms. */
export function isImagePath(path: string): boolean {
  return /\.(?:png|jpe?g|gif|webp|bmp)$/i.test(path);
}

export function isMarkdownPath(path: string): boolean {
  return /\.(?:md|markdown)$/i.test(path);
}

export function isReadmePath(path: string): boolean {
  return /\/readme\.(?:md|markdown)$/i.test(path);
}

/** Returns the path that `href` refers to from the document at `documentPath`. */
export function resolveRelativePath(documentPath: string, href: string): string {
  const target = href.replace(/[?#].*/, '');
  if (!target) {
    return documentPath;
  }
  const segments = target.startsWith('/') ? [] : getPathSegments(getParentPath(documentPath));
  for (const segment of getPathSegments(target).map(decodeUrlSegment)) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '.') {
      segments.push(segment);
    }
  }
  return joinPathSegments(segments);
}
