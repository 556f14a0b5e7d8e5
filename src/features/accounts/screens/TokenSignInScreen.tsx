import { useTranslation } from 'react-i18next';
import { FormContent, Screen } from '../../../shared/ui';
import { TokenForm } from '../components/TokenForm';

export function TokenSignInScreen() {
  const { t } = useTranslation('accounts');

  return (
    <Screen title={t('token.title')}>
      <FormContent>
        <TokenForm />
      </FormContent>
    </Screen>
  );
}
