import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../shared/hooks';
import { OptionSheet, RowGroup, Section } from '../../../shared/ui';
import { LANGUAGE_SETTINGS, useSettings } from '../settingsSlice';
import { SettingRow } from './SettingRow';

export function LanguageSection() {
  const { t } = useTranslation('settings');
  const [settings, updateSettings] = useSettings();
  const sheet = useDisclosure();

  return (
    <Section title={t('language.title')}>
      <RowGroup>
        <SettingRow
          label={t('language.label')}
          value={t(`language.${settings.language}`)}
          onPress={sheet.open}
        />
      </RowGroup>
      {sheet.isOpen && (
        <OptionSheet
          title={t('language.label')}
          options={LANGUAGE_SETTINGS.map(value => ({ value, label: t(`language.${value}`) }))}
          selectedValue={settings.language}
          onSelect={language => updateSettings({ language })}
          onClose={sheet.close}
        />
      )}
    </Section>
  );
}
