import brokenImageIcon from '@iconify-icons/material-symbols/broken-image-outline-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { useImageUri, useScope } from '../../../shared/api';
import { defineStyles, radii, spacing, useTheme } from '../../../shared/theme';
import { EmptyState } from '../../../shared/ui';
import { getBlobImageUrl } from '../api/imageUrls';
import type { RepositoryReference } from '../model/repository';

interface BlobImageProps {
  reference: RepositoryReference;
  objectId: string;
  /** The name that a screen reader announces. */
  label: string;
}

/** Fits an image of the repository into the available space. */
export function BlobImage({ reference, objectId, label }: BlobImageProps) {
  const { t } = useTranslation(['repos', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { organization } = useScope();
  const { uri, hasFailed } = useImageUri(getBlobImageUrl(organization, reference, objectId));
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);

  if (hasFailed || uri === undecodableUri) {
    return <EmptyState icon={brokenImageIcon} tone="neutral" message={t('file.imageFailed')} />;
  }
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          role="img"
          alt={label}
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
          onError={() => setUndecodableUri(uri)}
        />
      ) : (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.mutedText} />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  image: { flexGrow: 1 },
}));
