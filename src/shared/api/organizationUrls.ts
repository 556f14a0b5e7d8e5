import type { ApiPath } from './apiPath';

export interface OrganizationUrl {
  /** Lower case. */
  organization: string;
  /** The rest of the URL below the organization, still percent-encoded, with its query. */
  path: string;
}

// Anchored patterns, because React Native's `URL` reports the wrong host for some inputs.
const CURRENT_HOST_PATTERN = /^https:\/\/(?:[\w-]+@)?dev\.azure\.com\/([a-z\d][\w-]*)([/?#].*)?$/i;
const LEGACY_HOST_PATTERN =
  /^https:\/\/(?:[\w-]+@)?([a-z\d][\w-]*)\.visualstudio\.com(?:\/DefaultCollection)?([/?#].*)?$/i;

/** Matches what an HTTP stack could resolve to a path outside the organization. */
const TRAVERSAL_PATTERN = /^[^?#]*(?:[\\\t]|\/(?:\.|%2e){2}(?:[/?#]|\s*$))/i;

const IMAGE_ROUTES = [
  '_apis/wit/attachments/',
  'WorkItemTracking/v1\\.0/AttachFileHandler\\.ashx',
  '_apis/GraphProfile/MemberAvatars/',
  '_api/_common/identityImage',
  '_apis/git/repositories/[^/?#]+/(?:blobs/|items|pullRequests/\\d+/attachments/)',
];
const IMAGE_PATH_PATTERN = new RegExp(`^(?:/[^/?#_][^/?#]*)?/(?:${IMAGE_ROUTES.join('|')})`, 'i');

/**
 * True when `path`, below the organization, is a route that serves images. Users write image URLs,
 * and another route could redirect, which on iOS would carry the token along.
 */
export function isImagePath(path: string): boolean {
  return IMAGE_PATH_PATTERN.test(path);
}

/** Returns null unless `url` lies below an organization on one of the service's two host forms. */
export function parseOrganizationUrl(url: string): OrganizationUrl | null {
  const match = CURRENT_HOST_PATTERN.exec(url) ?? LEGACY_HOST_PATTERN.exec(url);
  const [, organization, path = ''] = match ?? [];
  if (!organization || TRAVERSAL_PATTERN.test(path)) {
    return null;
  }
  return { organization: organization.toLowerCase(), path };
}

/** Returns the address that people share and open in a browser. */
export function getWebUrl(organization: string, path: ApiPath): string {
  return `https://dev.azure.com/${encodeURIComponent(organization)}${path.encoded}`;
}
