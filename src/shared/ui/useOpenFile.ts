import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { showToast } from './toast';

/** Returns a function that shows a local file in the system viewer, or says that no app can. */
export function useOpenFile() {
  const { t } = useTranslation('comments');
  const { fileViewer } = useServices();

  return async function openFile(file: { uri: string; name: string }): Promise<void> {
    if (!(await fileViewer.openFile(file))) {
      showToast({ tone: 'warning', message: t('noFileViewer', { name: file.name }) });
    }
  };
}
