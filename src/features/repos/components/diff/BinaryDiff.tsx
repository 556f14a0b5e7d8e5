import binaryIcon from '@iconify-icons/material-symbols/deployed-code-outline-rounded';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../shared/hooks';
import { EmptyState } from '../../../../shared/ui';
import { MAX_FILE_BYTES, type FileContent } from '../../model/fileContent';

/** Shows the sizes of two versions when either is binary or oversized. */
export function BinaryDiff({ contents }: { contents: FileContent[] }) {
  const { t } = useTranslation('repos');
  const { formatFileSize } = useFormatters();
  const isBinary = contents.some(content => content.kind === 'binary');
  const sizes = contents.flatMap(({ byteCount }) =>
    byteCount > 0 ? formatFileSize(byteCount) : [],
  );

  return (
    <EmptyState
      icon={binaryIcon}
      tone="neutral"
      message={
        isBinary
          ? t('diff.binary')
          : t('diff.oversized', { maxSize: formatFileSize(MAX_FILE_BYTES) })
      }
      description={sizes.join(' → ')}
    />
  );
}
