import shareIcon from '@iconify-icons/material-symbols/ios-share-rounded';
import linkIcon from '@iconify-icons/material-symbols/link-rounded';
import browserIcon from '@iconify-icons/material-symbols/open-in-new-rounded';
import { useTranslation } from 'react-i18next';
import { getWebUrl, useScope, type ApiPath } from '../api';
import { useServices } from '../services';
import type { MenuAction } from './MenuSheet';
import { showErrorToast, showToast } from './toast';

/** Returns Share, Copy link and Open in browser for the web page at `webPath`. */
export function useShareActions(webPath: ApiPath): MenuAction[] {
  const { t } = useTranslation();
  const { clipboard, shareSheet, urlHandler } = useServices();
  const url = getWebUrl(useScope().organization, webPath);

  function copyLink() {
    clipboard.copyText(url);
    showToast({ message: t('linkCopied') });
  }

  return [
    {
      label: t('share'),
      icon: shareIcon,
      onPress: () => {
        shareSheet.shareText(url).catch(showErrorToast);
      },
    },
    { label: t('copyLink'), icon: linkIcon, onPress: copyLink },
    {
      label: t('openInBrowser'),
      icon: browserIcon,
      onPress: () => {
        urlHandler.openUrl(url).catch(showErrorToast);
      },
    },
  ];
}
