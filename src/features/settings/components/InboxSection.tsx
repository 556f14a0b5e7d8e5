import { useTranslation } from 'react-i18next';
import { RowGroup, Section, SwitchRow } from '../../../shared/ui';
import { useSettings } from '../settingsSlice';

export function InboxSection() {
  const { t } = useTranslation('inbox');
  const [settings, updateSettings] = useSettings();

  return (
    <Section title={t('title')}>
      <RowGroup>
        <SwitchRow
          label={t('showCount')}
          caption={t('showCountDescription')}
          value={settings.isInboxCountShown}
          onChange={isInboxCountShown => updateSettings({ isInboxCountShown })}
        />
      </RowGroup>
    </Section>
  );
}
