import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction, useFormatters } from '../../../../shared/hooks';
import {
  useServices,
  type AttachmentSource,
  type PermissionStatus,
} from '../../../../shared/services';
import { showToast } from '../../../../shared/ui';
import { MAX_ATTACHMENT_BYTES } from '../model/attachments';
import type { Upload } from './useAttachmentUpload';

export interface AccessDenial {
  source: 'camera' | 'library';
  status: PermissionStatus;
}

/** Asks for access to a source, opens its picker, and passes a file within the size limit on. */
export function useAttachmentPicker(onPick: (upload: Upload) => void) {
  const { t } = useTranslation('workItemDetail');
  const { formatFileSize } = useFormatters();
  const { attachmentPicker, fileSystem, permissions } = useServices();
  const [accessDenial, setAccessDenial] = useState<AccessDenial>();

  async function pickFile(source: AttachmentSource) {
    if (source !== 'files') {
      const status = await permissions.requestAccess(source);
      if (status !== 'granted') {
        return setAccessDenial({ source, status });
      }
    }
    const file = await attachmentPicker.pickFile(source);
    if (!file) {
      return;
    }
    const byteCount = await fileSystem.getFileSize(file.uri);
    if (byteCount <= MAX_ATTACHMENT_BYTES) {
      return onPick({ file, byteCount });
    }
    showToast({
      tone: 'error',
      message: t('attachments.tooLarge', { size: formatFileSize(MAX_ATTACHMENT_BYTES) }),
      description: t('attachments.fileSize', { name: file.name, size: formatFileSize(byteCount) }),
    });
    await fileSystem.deleteFile(file.uri);
  }

  const { runAction: openPicker } = useAsyncAction(pickFile, () =>
    showToast({ tone: 'error', message: t('attachments.unreadable') }),
  );
  return { openPicker, accessDenial, dismissAccessDenial: () => setAccessDenial(undefined) };
}
