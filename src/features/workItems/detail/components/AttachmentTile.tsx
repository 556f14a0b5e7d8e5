import fileIcon from '@iconify-icons/material-symbols/description-outline-rounded';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { downloadFile, getWebUrl, useImageUri, useScope } from '../../../../shared/api';
import { useAsyncAction, useFormatters } from '../../../../shared/hooks';
import { defineStyles, radii, spacing, useTheme } from '../../../../shared/theme';
import { Icon, showErrorToast, Text, Touchable, useOpenFile } from '../../../../shared/ui';
import {
  getAttachmentPath,
  getFileExtension,
  hasThumbnail,
  type Attachment,
} from '../model/attachments';

interface AttachmentTileProps {
  project: string;
  attachment: Attachment;
}

export function AttachmentTile({ project, attachment }: AttachmentTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const scope = useScope();
  const openFile = useOpenFile();
  const { name, byteCount } = attachment;
  const size = useFormatters().formatFileSize(byteCount);
  const path = getAttachmentPath(project, attachment);
  const thumbnail = useImageUri(
    hasThumbnail(attachment) ? getWebUrl(scope.organization, path) : undefined,
  );

  async function openAttachment() {
    await openFile({ uri: await downloadFile(scope, path, name), name });
  }

  const { runAction: handlePress, isPending } = useAsyncAction(openAttachment, showErrorToast);

  return (
    <Touchable
      aria-label={name}
      aria-busy={isPending}
      accessibilityHint={size}
      style={styles.tile}
      onPress={() => handlePress()}
    >
      <View style={styles.preview}>
        <Icon source={fileIcon} size={28} />
        <Text variant="caption" color="mutedText">
          {getFileExtension(name)?.toUpperCase()}
        </Text>
        {thumbnail.uri ? (
          <Image
            source={{ uri: thumbnail.uri }}
            resizeMethod="resize"
            style={[StyleSheet.absoluteFill, styles.cover]}
          />
        ) : null}
        {isPending && (
          <ActivityIndicator
            color={colors.primary}
            style={[StyleSheet.absoluteFill, styles.cover]}
          />
        )}
      </View>
      <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
        {name}
      </Text>
      <Text variant="caption" color="mutedText">
        {size}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  tile: { width: 132 },
  preview: {
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginBottom: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  cover: { backgroundColor: colors.surfaceVariant },
}));
