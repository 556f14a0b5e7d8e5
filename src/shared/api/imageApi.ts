import { skipToken } from '@reduxjs/toolkit/query/react';
import { baseApi, createQueryFn } from './baseApi';
import { downloadFile } from './downloads';
import { isImagePath, parseOrganizationUrl } from './organizationUrls';
import { useScope } from './scope';

const PUBLIC_IMAGE_PATTERN = /^(?:https:\/\/|data:image\/)/i;

const { useDownloadImageQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    downloadImage: build.query<string, string>({
      // iOS appends ".png" to a file URI with no extension. Decoders go by content, not by name.
      queryFn: createQueryFn((_client, encodedPath, { scope }) =>
        downloadFile(scope, { encoded: encodedPath, template: '/{image}' }, 'image.png'),
      ),
    }),
  }),
});

/**
 * Returns a URI that `Image` can load without headers. An image of the active organization is
 * downloaded with the token into the account's directory. Any other image gets no token.
 */
export function useImageUri(url = ''): { uri: string | undefined; hasFailed: boolean } {
  const { organization } = useScope();
  const organizationUrl = parseOrganizationUrl(url);
  const isOwnImage =
    organizationUrl?.organization === organization.toLowerCase() &&
    isImagePath(organizationUrl.path);
  const download = useDownloadImageQuery(isOwnImage ? organizationUrl.path : skipToken, {
    refetchOnMountOrArgChange: false,
  });

  if (isOwnImage) {
    return { uri: download.currentData, hasFailed: download.isError && !download.currentData };
  }
  // Without a token, the service would answer with its sign-in page.
  const isPublicImage = !organizationUrl && PUBLIC_IMAGE_PATTERN.test(url);
  return { uri: isPublicImage ? url : undefined, hasFailed: !isPublicImage };
}
