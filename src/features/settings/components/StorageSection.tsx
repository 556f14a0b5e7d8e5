import { useTranslation } from 'react-i18next';
import { useDisclosure, useFormatters } from '../../../shared/hooks';
import { ConfirmSheet, RowGroup, Section, showToast } from '../../../shared/ui';
import { useCache } from '../hooks/useCache';
import { SettingRow } from './SettingRow';

export function StorageSection() {
  const { t } = useTranslation('settings');
  const { formatFileSize } = useFormatters();
  const { byteCount, clearCache } = useCache();
  const sheet = useDisclosure();

  return (
    <Section title={t('storage.title')}>
      <RowGroup>
        <SettingRow
          label={t('storage.label')}
          value={byteCount === undefined ? undefined : formatFileSize(byteCount)}
          onPress={sheet.open}
        />
      </RowGroup>
      {sheet.isOpen && (
        <ConfirmSheet
          title={t('storage.confirmTitle')}
          message={t('storage.confirmMessage')}
          confirmLabel={t('storage.confirm')}
          isDestructive
          isLocal
          onConfirm={clearCache}
          onConfirmed={() => showToast({ message: t('storage.cleared') })}
          onClose={sheet.close}
        />
      )}
    </Section>
  );
}
