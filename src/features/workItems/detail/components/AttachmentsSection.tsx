import attachIcon from '@iconify-icons/material-symbols/attach-file-rounded';
import filesIcon from '@iconify-icons/material-symbols/folder-outline-rounded';
import cameraIcon from '@iconify-icons/material-symbols/photo-camera-outline-rounded';
import libraryIcon from '@iconify-icons/material-symbols/photo-library-outline-rounded';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useDisclosure, useFormatters } from '../../../../shared/hooks';
import { spacing } from '../../../../shared/theme';
import { ActionRow, MenuSheet, RowGroup, Section, showToast } from '../../../../shared/ui';
import type { WorkItemDetail } from '../../model/workItem';
import { useAttachmentPicker } from '../hooks/useAttachmentPicker';
import { useAttachmentUpload } from '../hooks/useAttachmentUpload';
import { getAttachments, MAX_ATTACHMENT_COUNT } from '../model/attachments';
import { AccessDeniedSheet } from './AccessDeniedSheet';
import { AttachmentTile } from './AttachmentTile';
import { RemoveRelationAction, type RelationChoice } from './RemoveRelationAction';
import { UploadRow } from './UploadRow';

const SOURCES = [
  { source: 'camera', icon: cameraIcon },
  { source: 'library', icon: libraryIcon },
  { source: 'files', icon: filesIcon },
] as const;

export function AttachmentsSection({ workItem }: { workItem: WorkItemDetail }) {
  const { t } = useTranslation('workItemDetail');
  const { id: workItemId, project, relations } = workItem;
  const sourceSheet = useDisclosure();
  const { upload, startUpload, cancelUpload } = useAttachmentUpload({ project, workItemId });
  const { openPicker, accessDenial, dismissAccessDenial } = useAttachmentPicker(startUpload);
  const { formatFileSize } = useFormatters();
  const attachments = getAttachments(relations);
  const removalChoices: RelationChoice[] = relations.toReversed().flatMap(relation =>
    getAttachments([relation]).map(({ name, byteCount }) => ({
      relation,
      label: name,
      caption: formatFileSize(byteCount),
      icon: attachIcon,
    })),
  );

  function handleAdd() {
    if (attachments.length < MAX_ATTACHMENT_COUNT) {
      sourceSheet.open();
    } else {
      showToast({
        tone: 'error',
        message: t('attachments.tooMany', { limit: MAX_ATTACHMENT_COUNT }),
      });
    }
  }

  return (
    <Section
      title={t('attachments.title')}
      trailing={
        <RemoveRelationAction workItem={workItem} section="attachments" choices={removalChoices} />
      }
    >
      <RowGroup>
        {attachments.length > 0 && (
          <FlatList
            horizontal
            data={attachments}
            initialNumToRender={4}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.tiles}
            renderItem={({ item }) => <AttachmentTile project={project} attachment={item} />}
          />
        )}
        {upload ? (
          <UploadRow upload={upload} onRetry={() => startUpload(upload)} onCancel={cancelUpload} />
        ) : (
          <ActionRow label={t('attachments.add')} icon={attachIcon} onPress={handleAdd} />
        )}
      </RowGroup>
      {sourceSheet.isOpen && (
        <MenuSheet
          title={t('attachments.add')}
          actions={SOURCES.map(({ source, icon }) => ({
            label: t(`attachments.sources.${source}`),
            icon,
            isMutation: true,
            onPress: () => openPicker(source),
          }))}
          onClose={sourceSheet.close}
        />
      )}
      {accessDenial && (
        <AccessDeniedSheet
          denial={accessDenial}
          onChooseFiles={() => openPicker('files')}
          onClose={dismissAccessDenial}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md, padding: spacing.md },
});
