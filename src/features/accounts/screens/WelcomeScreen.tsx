import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button, Logo, ScrollContent } from '../../../shared/ui';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation('accounts');

  return (
    <ScrollContent>
      <Logo size={72} />
      <Button label={t('useToken')} onPress={() => navigation.navigate('TokenSignIn')} />
    </ScrollContent>
  );
}
