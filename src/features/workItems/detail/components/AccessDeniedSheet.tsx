import filesIcon from '@iconify-icons/material-symbols/folder-outline-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import {
  Button,
  Sheet,
  SheetBody,
  showErrorToast,
  Text,
  useCloseSheet,
} from '../../../../shared/ui';
import type { AccessDenial } from '../hooks/useAttachmentPicker';

interface AccessDeniedSheetProps {
  denial: AccessDenial;
  onChooseFiles: () => void;
  onClose: () => void;
}

function Alternatives({ denial, onChooseFiles }: AccessDeniedSheetProps) {
  const { t } = useTranslation('workItemDetail');
  const { permissions } = useServices();
  const closeSheet = useCloseSheet();
  const canBeGranted = denial.status !== 'unavailable';

  function openSettings() {
    permissions.openSystemSettings().catch(showErrorToast);
  }

  return (
    <SheetBody>
      <Text color="mutedText">
        {canBeGranted ? t('attachments.denied.advice') : t('attachments.denied.unavailableAdvice')}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={t('attachments.denied.chooseFiles')}
          icon={filesIcon}
          onPress={() => closeSheet(onChooseFiles)}
        />
        {canBeGranted && (
          <Button
            label={t('attachments.denied.openSettings')}
            variant="secondary"
            onPress={() => closeSheet(openSettings)}
          />
        )}
      </View>
    </SheetBody>
  );
}

export function AccessDeniedSheet(props: AccessDeniedSheetProps) {
  const { t } = useTranslation('workItemDetail');

  return (
    <Sheet title={t(`attachments.denied.${props.denial.source}`)} onClose={props.onClose}>
      <Alternatives {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
