import brokenImageIcon from '@iconify-icons/material-symbols/broken-image-outline-rounded';
import type { CustomRendererProps, TBlock } from '@native-html/render';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ImageSize } from 'react-native';
import { useImageUri } from '../../api';
import { radii, spacing } from '../../theme';
import { Badge, showErrorToast, Skeleton, SkeletonBlock, Touchable, useOpenFile } from '../../ui';
import { useRichTextHandlers } from '../RichTextContext';

const PLACEHOLDER_HEIGHT_DP = 200;
const UNVERSIONED_ATTACHMENT_PATTERN = /\/_apis\/wit\/attachments\/(?!.*api-version=)/i;

/** The service's editor embeds an attachment by a URL with no `api-version`. */
function addApiVersion(url: string): string {
  const separator = url.includes('?') ? '&' : '?';
  return UNVERSIONED_ATTACHMENT_PATTERN.test(url) ? `${url}${separator}api-version=7.1` : url;
}

/** Returns undefined while the image at `uri` loads, and null if it cannot be measured. */
function useImageSize(uri: string | undefined): ImageSize | null | undefined {
  const [sizeByUri, setSizeByUri] = useState<Record<string, ImageSize | null>>({});

  useEffect(() => {
    if (uri) {
      const storeSize = (size: ImageSize | null) =>
        setSizeByUri(current => ({ ...current, [uri]: size }));
      Image.getSize(
        uri,
        (width, height) => storeSize({ width, height }),
        () => storeSize(null),
      );
    }
  }, [uri]);

  return uri ? sizeByUri[uri] : undefined;
}

export function ImageRenderer({ tnode }: CustomRendererProps<TBlock>) {
  const { t } = useTranslation('comments');
  const { onLinkPress, resolveImageUrl } = useRichTextHandlers();
  const openFile = useOpenFile();
  const { src = '', alt, width: widthAttribute } = tnode.attributes;
  const url = addApiVersion(resolveImageUrl(src.trim()));
  const { uri, hasFailed } = useImageUri(url);
  const size = useImageSize(uri);
  const isDataUri = /^data:/i.test(url);
  const label = alt || t('richText.image');

  // Android can draw a data URI, but cannot measure it.
  if (isDataUri && size === null) {
    return <Image source={{ uri }} alt={label} resizeMode="contain" style={styles.unmeasured} />;
  }
  if (hasFailed || size === null) {
    return (
      <View style={styles.row}>
        <Badge icon={brokenImageIcon} label={alt || t('richText.imageUnavailable')} />
      </View>
    );
  }
  if (!uri || !size) {
    return (
      <Skeleton style={styles.row}>
        <SkeletonBlock height={PLACEHOLDER_HEIGHT_DP} />
      </Skeleton>
    );
  }

  const frameProps = {
    'aria-label': label,
    style: [styles.frame, { width: Number(widthAttribute) || size.width }],
    children: (
      <Image source={{ uri }} style={[styles.image, { aspectRatio: size.width / size.height }]} />
    ),
  };
  // An enclosing link handles the press, and no system viewer accepts a data URI.
  if (tnode.markers.anchor || isDataUri) {
    return <View accessible role="img" {...frameProps} />;
  }
  const isDownloaded = uri !== url;
  const handlePress = () => {
    if (isDownloaded) {
      openFile({ uri, name: 'image.png' }).catch(showErrorToast);
    } else {
      onLinkPress(url);
    }
  };
  return <Touchable {...frameProps} onPress={handlePress} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginVertical: spacing.xxs },
  frame: { maxWidth: '100%', marginVertical: spacing.xxs },
  unmeasured: { height: PLACEHOLDER_HEIGHT_DP, marginVertical: spacing.xxs },
  image: { width: '100%', borderRadius: radii.sm },
});
