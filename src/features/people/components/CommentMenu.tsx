import deleteIcon from '@iconify-icons/material-symbols/delete-outline-rounded';
import editIcon from '@iconify-icons/material-symbols/edit-outline-rounded';
import moreIcon from '@iconify-icons/material-symbols/more-horiz';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks';
import { ConfirmSheet, IconButton, MenuSheet, type MenuAction } from '../../../shared/ui';
import { CommentSheet } from './CommentSheet';

export interface CommentActions {
  project: string;
  /** Identifies the unsent edit of this comment within the organization. */
  draftKey: string;
  /** Returns the comment's text for editing. */
  getMarkdown: () => string;
  onEdit: (markdown: string) => Promise<unknown>;
  onDelete: () => Promise<unknown>;
}

interface CommentMenuProps extends CommentActions {
  createdDate: string;
}

export function CommentMenu(props: CommentMenuProps) {
  const { project, draftKey, createdDate, getMarkdown, onEdit, onDelete } = props;
  const { t } = useTranslation(['comments', 'common']);
  const { formatDateTime } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | 'delete'>();
  const handleClose = () => setOpenSheet(undefined);

  const menuActions: MenuAction[] = [
    { label: t('edit'), icon: editIcon, isMutation: true, onPress: () => setOpenSheet('edit') },
    {
      label: t('delete'),
      icon: deleteIcon,
      isMutation: true,
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon={moreIcon}
        label={t('actions')}
        color="mutedText"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet title={t('label')} actions={menuActions} onClose={handleClose} />
      )}
      {openSheet === 'edit' && (
        <CommentSheet
          title={t('edit')}
          project={project}
          draftKey={draftKey}
          initialMarkdown={getMarkdown()}
          onSubmit={onEdit}
          onClose={handleClose}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('deleteTitle')}
          message={t('deleteMessage', { time: formatDateTime(createdDate) })}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={onDelete}
          onClose={handleClose}
        />
      )}
    </>
  );
}
