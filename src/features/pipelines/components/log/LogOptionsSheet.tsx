import copyIcon from '@iconify-icons/material-symbols/content-copy-outline-rounded';
import shareIcon from '@iconify-icons/material-symbols/ios-share-rounded';
import lineIcon from '@iconify-icons/material-symbols/short-text-rounded';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../../shared/services';
import {
  Divider,
  MenuRow,
  Sheet,
  SheetBody,
  showErrorToast,
  showToast,
  SwitchRow,
} from '../../../../shared/ui';
import { useLogOptions } from '../../hooks/useLogOptions';
import { exportLog, MAX_EXPORT_LENGTH } from '../../model/log/exportLog';

interface LogOptionsSheetProps {
  text: string;
  currentLine?: string;
  onClose: () => void;
}

export function LogOptionsSheet({ text, currentLine, onClose }: LogOptionsSheetProps) {
  const { t } = useTranslation(['pipelines', 'common', 'code']);
  const { clipboard, shareSheet } = useServices();
  const { isWrapped, setIsWrapped, hasTimestamps, setHasTimestamps } = useLogOptions();
  const caption =
    text.length > MAX_EXPORT_LENGTH
      ? t('log.exportLimit', { length: MAX_EXPORT_LENGTH })
      : undefined;

  function copyText(logText: string) {
    clipboard.copyText(exportLog(logText, hasTimestamps));
    showToast({ message: t('common:copied') });
  }

  function handleShare() {
    shareSheet.shareText(exportLog(text, hasTimestamps)).catch(showErrorToast);
  }

  return (
    <Sheet title={t('log.title')} onClose={onClose}>
      <SheetBody isFullWidth>
        <SwitchRow label={t('code:wrapLines')} value={isWrapped} onChange={setIsWrapped} />
        <SwitchRow
          label={t('log.showTimestamps')}
          value={hasTimestamps}
          onChange={setHasTimestamps}
        />
        <Divider />
        {currentLine !== undefined && (
          <MenuRow
            action={{
              label: t('log.copyLine'),
              icon: lineIcon,
              onPress: () => copyText(currentLine),
            }}
          />
        )}
        <MenuRow
          action={{ label: t('log.copy'), caption, icon: copyIcon, onPress: () => copyText(text) }}
        />
        <MenuRow
          action={{ label: t('log.share'), caption, icon: shareIcon, onPress: handleShare }}
        />
      </SheetBody>
    </Sheet>
  );
}
