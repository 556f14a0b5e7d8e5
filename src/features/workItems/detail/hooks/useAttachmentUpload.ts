import { useEffect, useRef, useState } from 'react';
import { useIsMountedRef } from '../../../../shared/hooks';
import { useServices, type PickedFile } from '../../../../shared/services';
import { showErrorToast } from '../../../../shared/ui';
import type { WorkItemReference } from '../../api/workItemRequests';
import { useAttachFileMutation, type StoredFile } from '../api/attachmentsApi';

export interface Upload {
  file: PickedFile;
  byteCount: number;
  sentByteCount?: number;
  /** Set once the bytes are stored, and only the link to the work item is left. */
  storedFile?: StoredFile;
  error?: unknown;
}

/**
 * Attaches one file at a time, and owns its temporary copy. An upload continues after the screen
 * closes. A failed one stays in `upload` until it is retried or canceled, or the screen closes.
 */
export function useAttachmentUpload(workItemReference: WorkItemReference) {
  const { fileSystem } = useServices();
  const [attachFile] = useAttachFileMutation();
  const [upload, setUpload] = useState<Upload>();
  const abortRequestRef = useRef<() => void>(undefined);
  const failedFileRef = useRef<PickedFile>(undefined);
  const isMountedRef = useIsMountedRef();

  useEffect(() => {
    return () => {
      if (failedFileRef.current) {
        fileSystem.deleteFile(failedFileRef.current.uri).catch(showErrorToast);
      }
    };
  }, [fileSystem]);

  function updateUpload(changes: Partial<Upload>) {
    setUpload(current => current && { ...current, ...changes });
  }

  function finishUpload(file: PickedFile) {
    failedFileRef.current = undefined;
    setUpload(undefined);
    fileSystem.deleteFile(file.uri).catch(showErrorToast);
  }

  function handleFailure(file: PickedFile, error: { name?: string }) {
    if (error.name === 'AbortError') {
      finishUpload(file);
    } else if (isMountedRef.current) {
      failedFileRef.current = file;
      updateUpload({ error });
    } else {
      finishUpload(file);
      showErrorToast(error);
    }
  }

  /** Also retries a failed upload, from the step that failed. */
  function startUpload({ file, byteCount, storedFile }: Upload) {
    if (abortRequestRef.current) {
      return;
    }
    failedFileRef.current = undefined;
    setUpload({ file, byteCount, storedFile });
    const request = attachFile({
      ...workItemReference,
      file,
      storedFile,
      onProgress: sentByteCount => updateUpload({ sentByteCount }),
      onStored: uploadedFile => updateUpload({ storedFile: uploadedFile }),
    });
    abortRequestRef.current = () => request.abort();
    request
      .unwrap()
      .finally(() => (abortRequestRef.current = undefined))
      .then(
        () => finishUpload(file),
        (error: { name?: string }) => handleFailure(file, error),
      );
  }

  function cancelUpload() {
    if (failedFileRef.current) {
      finishUpload(failedFileRef.current);
    }
    abortRequestRef.current?.();
  }

  return { upload, startUpload, cancelUpload };
}
