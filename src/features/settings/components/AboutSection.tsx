import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services';
import { ListRow, Logo, RowGroup, Section, Text } from '../../../shared/ui';
import { SettingRow } from './SettingRow';

export function AboutSection() {
  const { t } = useTranslation(['settings', 'accounts']);
  const navigation = useStackNavigation();
  const { appVersion } = useServices();

  return (
    <Section title={t('about.title')}>
      <RowGroup>
        <ListRow
          title={t('about.appName')}
          caption={t('about.version', { version: appVersion })}
          leading={<Logo size={40} />}
        />
        <SettingRow label={t('licenses.title')} onPress={() => navigation.navigate('Licenses')} />
      </RowGroup>
      <Text variant="caption" color="mutedText">
        {t('accounts:nonAffiliation')} {t('about.trademark')}
      </Text>
    </Section>
  );
}
