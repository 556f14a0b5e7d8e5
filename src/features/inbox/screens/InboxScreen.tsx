import { useTranslation } from 'react-i18next';
import { useScope } from '../../../shared/api';
import { Screen } from '../../../shared/ui';
import { InboxList } from '../components/InboxList';

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const { organization } = useScope();

  return (
    <Screen title={t('title')} subtitle={organization}>
      <InboxList />
    </Screen>
  );
}
