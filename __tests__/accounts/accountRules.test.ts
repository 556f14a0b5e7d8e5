import { addTokens, EMPTY_OAUTH_SECRET } from '../../src/features/accounts/credentials/oauthSecret';
import {
  findAccountForOrganization,
  mergeOrganizations,
} from '../../src/features/accounts/model/account';
import {
  parseOrganizationInput,
  parseTokenInput,
} from '../../src/features/accounts/model/signInInput';

test.each([
  'northwind',
  '  NorthWind\r\n',
  '/northwind/',
  'ｎｏｒｔｈｗｉｎｄ',
  'north\u200Bwind',
  'dev.azure.com/northwind',
  'HTTPS://dev.azure.com/Northwind/',
  'http://dev.azure.com/northwind?tab=projects',
  'https://dev.azure.com/northwind/Mobile Apps/_workitems/edit/101',
  'https://northwind@dev.azure.com/northwind/Storefront/_git/storefront-web',
  'northwind.visualstudio.com',
  'https://northwind.visualstudio.com/DefaultCollection/Storefront',
])('reads the organization from %j', text => {
  expect(parseOrganizationInput(text)).toBe('northwind');
});

test.each([
  '',
  '..',
  'north wind',
  'maya@northwind.example',
  'https://dev.azure.com/',
  'https://devops.northwind.example/tfs',
  'n'.repeat(51),
])('finds no organization in %j', text => {
  expect(parseOrganizationInput(text)).toBeNull();
});

test.each([' AbC123\n', 'AbC\r\n123', 'AbC\u200B123'])('reads the token from %j', text => {
  expect(parseTokenInput(text)).toBe('AbC123');
});

test.each([' ', '令牌', '••••••'])('finds no token in %j', text => {
  expect(parseTokenInput(text)).toBeNull();
});

test('drops an organization that is no longer listed, unless it is active or was typed', () => {
  const account = {
    activeOrg: 'active',
    organizations: [{ name: 'removed' }, { name: 'typed', isUnlisted: true }, { name: 'active' }],
  };

  const names = mergeOrganizations(account, ['listed']).map(({ name }) => name);

  expect(names).toEqual(['active', 'listed', 'typed']);
});

test('prefers an account whose token the organization accepts', () => {
  const accounts = [
    { id: 'other', organizations: [{ name: 'fabrikam' }] },
    { id: 'rejected', organizations: [{ name: 'northwind', isTokenRejected: true }] },
    { id: 'accepted', organizations: [{ name: 'northwind' }] },
  ];

  expect(findAccountForOrganization(accounts, 'northwind').id).toBe('accepted');
});

test('keeps the refresh token when a refresh issues no new one', () => {
  const secret = { ...EMPTY_OAUTH_SECRET, refreshToken: 'current' };
  const tokens = { accessToken: 'access', expiresAt: 0, refreshToken: null };

  expect(addTokens(secret, undefined, tokens).refreshToken).toBe('current');
});
