import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/ui';
import { SignInChoices } from '../components/SignInChoices';

export function AddAccountScreen() {
  const { t } = useTranslation('accounts');

  return (
    <Screen title={t('addAccount')}>
      <SignInChoices description={t('addAccountDescription')} />
    </Screen>
  );
}
