import copyIcon from '@iconify-icons/material-symbols/content-copy-outline-rounded';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/services';
import { showToast, type MenuAction } from '../../../shared/ui';

export function useCopyAction(label: string, text: string): MenuAction {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  function copyText() {
    clipboard.copyText(text);
    showToast({ message: t('copied') });
  }

  return { label, icon: copyIcon, onPress: copyText };
}
