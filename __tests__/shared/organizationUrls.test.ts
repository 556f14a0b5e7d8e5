import { parseOrganizationUrl } from '../../src/shared/api/organizationUrls';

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
