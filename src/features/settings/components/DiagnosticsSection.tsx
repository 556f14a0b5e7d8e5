import { useTranslation } from 'react-i18next';
import { useDeviceDispatch } from '../../../shared/device';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { RowGroup, Section, SwitchRow } from '../../../shared/ui';
import { setDiagnosticsEnabled, useDiagnostics } from '../diagnosticsSlice';
import { SettingRow } from './SettingRow';

export function DiagnosticsSection() {
  const { t } = useTranslation('settings');
  const navigation = useStackNavigation();
  const dispatch = useDeviceDispatch();
  const { isEnabled, entries } = useDiagnostics();

  return (
    <Section title={t('diagnostics.title')}>
      <RowGroup>
        <SwitchRow
          label={t('diagnostics.label')}
          caption={t('diagnostics.description')}
          value={isEnabled}
          onChange={value => dispatch(setDiagnosticsEnabled(value))}
        />
        {(isEnabled || entries.length > 0) && (
          <SettingRow
            label={t('diagnostics.log')}
            value={String(entries.length)}
            onPress={() => navigation.navigate('DiagnosticsLog')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
