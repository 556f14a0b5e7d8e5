import clearIcon from '@iconify-icons/material-symbols/delete-outline-rounded';
import shareIcon from '@iconify-icons/material-symbols/ios-share-rounded';
import logIcon from '@iconify-icons/material-symbols/monitor-heart-outline-rounded';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceDispatch } from '../../../shared/device';
import { useDisclosure } from '../../../shared/hooks';
import { useServices } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import {
  ActionBar,
  Button,
  ConfirmSheet,
  Divider,
  EmptyState,
  Screen,
  showErrorToast,
} from '../../../shared/ui';
import { DiagnosticsRow } from '../components/DiagnosticsRow';
import { clearDiagnostics, useDiagnostics } from '../diagnosticsSlice';
import { formatDiagnosticsReport } from '../model/diagnosticsReport';

export function DiagnosticsLogScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion, shareSheet } = useServices();
  const dispatch = useDeviceDispatch();
  const clearSheet = useDisclosure();
  const { entries } = useDiagnostics();

  function handleShare() {
    shareSheet.shareText(formatDiagnosticsReport(appVersion, entries)).catch(showErrorToast);
  }

  const actions = (
    <ActionBar style={styles.actions}>
      <Button
        label={t('diagnostics.clear')}
        icon={clearIcon}
        variant="secondary"
        style={styles.action}
        onPress={clearSheet.open}
      />
      <Button
        label={t('common:share')}
        icon={shareIcon}
        style={styles.action}
        onPress={handleShare}
      />
    </ActionBar>
  );

  return (
    <Screen title={t('diagnostics.log')} footer={entries.length > 0 && actions}>
      {entries.length === 0 ? (
        <EmptyState
          icon={logIcon}
          message={t('diagnostics.empty')}
          description={t('diagnostics.emptyDescription')}
        />
      ) : (
        <FlashList
          data={entries}
          ItemSeparatorComponent={Divider}
          ListFooterComponent={Divider}
          renderItem={({ item }) => <DiagnosticsRow entry={item} />}
        />
      )}
      {clearSheet.isOpen && (
        <ConfirmSheet
          title={t('diagnostics.confirmTitle')}
          confirmLabel={t('diagnostics.confirm')}
          isDestructive
          isLocal
          onConfirm={() => dispatch(clearDiagnostics())}
          onClose={clearSheet.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: spacing.ms },
  action: { flex: 1 },
});
