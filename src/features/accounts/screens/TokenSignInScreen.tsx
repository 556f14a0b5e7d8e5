import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createHttpClient } from '../../../shared/api';
import { useDeviceDispatch } from '../../../shared/device';
import { useServices } from '../../../shared/services';
import { MutationButton, Screen, ScrollContent, TextField } from '../../../shared/ui';
import { addAccount } from '../accountsSlice';
import { createPatCredentials } from '../credentials/patCredentials';

export function TokenSignInScreen() {
  const { t } = useTranslation('accounts');
  const services = useServices();
  const dispatch = useDeviceDispatch();
  const [organization, setOrganization] = useState('');
  const [token, setToken] = useState('');

  async function handleSignIn() {
    const credentials = createPatCredentials(Promise.resolve(token));
    const client = createHttpClient({ services, organization, credentials });
    const user = await client.getAuthenticatedUser();
    const id = `pat.${organization}.${user.id}`;
    await services.secureStorage.setSecret(id, token);
    dispatch(
      addAccount({
        id,
        kind: 'pat',
        displayName: user.displayName,
        email: user.uniqueName,
        avatarUrl: user.imageUrl,
        tokenRef: id,
        activeOrg: organization,
      }),
    );
  }

  return (
    <Screen title={t('token')}>
      <ScrollContent>
        <TextField label={t('organization')} value={organization} onChangeText={setOrganization} />
        <TextField label={t('token')} secureTextEntry value={token} onChangeText={setToken} />
        <MutationButton label={t('signIn')} onPress={handleSignIn} />
      </ScrollContent>
    </Screen>
  );
}
