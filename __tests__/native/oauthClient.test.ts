import { Platform } from 'react-native';
import { authorize, refresh } from 'react-native-app-auth';
import { createOAuthClient } from '../../src/native/oauthClient';
import { createNativeError } from '../support/nativeErrors';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn(), refresh: jest.fn() }));

const TENANT_ID = '5f1c2d7e-0b3a-4c59-9e61-7a8b9c0d1e2f';
const TOKEN_RESULT = {
  accessToken: 'access-token',
  accessTokenExpirationDate: '2030-01-01T12:00:00Z',
  refreshToken: 'new-refresh-token',
};

const client = createOAuthClient('client-id');
const refreshTokens = options =>
  client.refreshTokens({ refreshToken: 'refresh-token', ...options });

beforeEach(() => {
  authorize.mockReset().mockResolvedValue(TOKEN_RESULT);
  refresh.mockReset().mockResolvedValue(TOKEN_RESULT);
});

test('is not configured without a client id', () => {
  expect(createOAuthClient('').isConfigured).toBe(false);
});

test('returns the tokens with their expiry in epoch milliseconds', async () => {
  expect(await client.authorize({})).toEqual({
    accessToken: 'access-token',
    expiresAt: Date.UTC(2030, 0, 1, 12),
    refreshToken: 'new-refresh-token',
  });
});

test('offers every work account when no account is named', async () => {
  await client.authorize({});

  expect(authorize).toHaveBeenCalledWith({
    clientId: 'client-id',
    redirectUrl: 'app.pipit.mobile://oauth/',
    scopes: [
      '499b84ac-1321-427f-aa17-267ca6975798/.default',
      'offline_access',
      'openid',
      'profile',
    ],
    additionalParameters: { prompt: 'select_account' },
    serviceConfiguration: {
      authorizationEndpoint:
        'https://login.microsoftonline.com/organizations/oauth2/v2.0/authorize',
      tokenEndpoint: 'https://login.microsoftonline.com/organizations/oauth2/v2.0/token',
    },
  });
});

test('sends the login hint in place of the account picker', async () => {
  await client.authorize({ loginHint: 'maya@northwind.example' });

  const [configuration] = authorize.mock.lastCall;
  expect(configuration.additionalParameters).toEqual({ login_hint: 'maya@northwind.example' });
});

test.each([
  ['authentication_error', 'User cancelled flow'],
  ['authentication_error', 'Data intent is null'],
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
  ['authentication_failed', '未能完成操作。（org.openid.appauth.general错误-3。）'],
  ['access_denied', 'AADSTS65004: User declined to consent to access the app.'],
])('resolves null for the cancellation %s: %s', async (code, message) => {
  authorize.mockRejectedValue(createNativeError(code, message));

  expect(await client.authorize({})).toBeNull();
});

test('rejects for a failure that has the same code as a cancellation', async () => {
  const error = createNativeError('authentication_failed', 'Connection error making token request');
  authorize.mockRejectedValue(error);

  await expect(client.authorize({})).rejects.toBe(error);
});

test('refreshes at the token endpoint of the given tenant', async () => {
  await refreshTokens({ tenantId: TENANT_ID });

  const [configuration] = refresh.mock.lastCall;
  expect(configuration.serviceConfiguration.tokenEndpoint).toBe(
    `https://login.microsoftonline.com/${TENANT_ID}/oauth2/v2.0/token`,
  );
});

test('reports an absent refresh token as null', async () => {
  refresh.mockResolvedValue({ ...TOKEN_RESULT, refreshToken: Platform.OS === 'ios' ? '' : null });

  expect(await refreshTokens()).toMatchObject({ refreshToken: null });
});

test('resolves null for a revoked refresh token', async () => {
  refresh.mockRejectedValue(createNativeError('invalid_grant'));

  expect(await refreshTokens()).toBeNull();
});

test('resolves null when the tenant demands another interactive sign-in', async () => {
  refresh.mockRejectedValue(
    Platform.select({
      android: createNativeError('interaction_required'),
      ios: createNativeError('token_refresh_failed', 'AADSTS50076', {
        domain: 'org.openid.appauth.oauth_token',
      }),
    }),
  );

  expect(await refreshTokens()).toBeNull();
});

test('rejects when the network fails during a refresh', async () => {
  const error = createNativeError('token_refresh_failed', 'Network error');
  refresh.mockRejectedValue(error);

  await expect(refreshTokens()).rejects.toBe(error);
});
