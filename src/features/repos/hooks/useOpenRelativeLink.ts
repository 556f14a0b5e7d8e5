import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../shared/hooks';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { showErrorToast, showToast } from '../../../shared/ui';
import { useLazyListDirectoryQuery } from '../api/filesApi';
import { formatPath, getParentPath, resolveRelativePath, ROOT_PATH } from '../model/paths';
import type { PathReference } from '../model/repository';
import { useOpenTreeEntry } from './useOpenTreeEntry';

/** Returns a function that opens the file or directory that a link in `document` refers to. */
export function useOpenRelativeLink(document: PathReference): (href: string) => void {
  const { t } = useTranslation('repos');
  const navigation = useStackNavigation();
  const [listDirectory] = useLazyListDirectoryQuery();
  const openTreeEntry = useOpenTreeEntry(document);

  async function openLink(href: string) {
    const path = resolveRelativePath(document.path, href);
    if (path === document.path) {
      return;
    }
    if (path === ROOT_PATH) {
      return navigation.push('Repository', { ...document, path });
    }
    const siblings = await listDirectory({ ...document, path: getParentPath(path) }, true).unwrap();
    const entry = siblings.find(sibling => sibling.path === path);
    if (entry) {
      openTreeEntry(entry);
    } else {
      showToast({
        tone: 'error',
        message: t('repository.missingPath', { path: formatPath(path) }),
      });
    }
  }

  return useAsyncAction(openLink, showErrorToast).runAction;
}
