import { isImagePath, parseOrganizationUrl } from '../../src/shared/api/organizationUrls';

test.each([
  'https://dev.azure.com/Northwind/_apis/x?y=1',
  'https://northwind@dev.azure.com/northwind/_apis/x?y=1',
  'https://northwind.visualstudio.com/_apis/x?y=1',
  'https://northwind.visualstudio.com/DefaultCollection/_apis/x?y=1',
])('splits %s into its organization and path', url => {
  expect(parseOrganizationUrl(url)).toEqual({ organization: 'northwind', path: '/_apis/x?y=1' });
});

test.each([
  'http://dev.azure.com/northwind/x',
  'https://dev.azure.com.example.com/northwind/x',
  'https://dev.azure.com@example.com/northwind/x',
  'https://example.com/x/@dev.azure.com/northwind/x',
  'https://northwind.visualstudio.com.example.com/x',
  'https://dev.azure.com/northwind/../fabrikam/x',
  'https://dev.azure.com/northwind/%2E%2e/fabrikam/x',
  'https://dev.azure.com/northwind/..\\fabrikam/x',
])('does not take %s for an address of the organization', url => {
  expect(parseOrganizationUrl(url)).toBeNull();
});

test.each([
  '/_apis/wit/attachments/1?fileName=a.png',
  '/Mobile%20Apps/_apis/wit/attachments/1',
  '/WorkItemTracking/v1.0/AttachFileHandler.ashx?FileNameGuid=1',
  '/_apis/GraphProfile/MemberAvatars/aad.a',
  '/_api/_common/identityImage?id=1',
  '/Storefront/_apis/git/repositories/web/items?path=/a.png',
  '/Storefront/_apis/git/repositories/web/blobs/a1',
  '/Storefront/_apis/git/repositories/web/pullRequests/41/attachments/a.png',
])('takes %s for an image route', path => {
  expect(isImagePath(path)).toBe(true);
});

test.each([
  '/Storefront/_apis/build/builds/1/artifacts?$format=zip',
  '/_signout?redirectUrl=/_apis/wit/attachments/1',
  '/_signout/_apis/wit/attachments/1',
  '',
])('does not take "%s" for an image route', path => {
  expect(isImagePath(path)).toBe(false);
});
