import cancelIcon from '@iconify-icons/material-symbols/close-rounded';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../../shared/hooks';
import { defineStyles, radii, spacing } from '../../../../shared/theme';
import { ErrorNotice, IconButton, ListRow } from '../../../../shared/ui';
import type { Upload } from '../hooks/useAttachmentUpload';

interface UploadRowProps {
  upload: Upload;
  onRetry: () => void;
  onCancel: () => void;
}

export function UploadRow({ upload, onRetry, onCancel }: UploadRowProps) {
  const { t } = useTranslation('workItemDetail');
  const styles = useStyles();
  const { file, byteCount, sentByteCount = 0, storedFile, error } = upload;
  const size = useFormatters().formatFileSize(byteCount);
  const percent = storedFile ? 100 : Math.round((100 * sentByteCount) / Math.max(byteCount, 1));
  const hasFailed = error !== undefined;
  // Aborting the request that links the file would not undo it.
  const isLinking = storedFile !== undefined && !hasFailed;

  return (
    <View>
      <ListRow
        title={file.name}
        titleVariant="label"
        caption={
          hasFailed ? t('attachments.notAttached') : t('attachments.progress', { percent, size })
        }
        style={styles.row}
        trailing={
          <IconButton
            icon={cancelIcon}
            label={t('attachments.cancel')}
            color="mutedText"
            disabled={isLinking}
            onPress={onCancel}
          />
        }
      >
        {!hasFailed && (
          <View
            accessible
            role="progressbar"
            aria-label={file.name}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.fill, { width: `${percent}%` }]} />
          </View>
        )}
      </ListRow>
      {hasFailed && <ErrorNotice error={error} style={styles.notice} onRetry={onRetry} />}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: { paddingLeft: spacing.md, paddingRight: spacing.xxs },
  track: {
    overflow: 'hidden',
    marginTop: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  fill: { height: 4, backgroundColor: colors.primary },
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.md },
}));
