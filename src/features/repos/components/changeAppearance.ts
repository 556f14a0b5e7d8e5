import addIcon from '@iconify-icons/material-symbols/add-rounded';
import renameIcon from '@iconify-icons/material-symbols/arrow-forward-rounded';
import editIcon from '@iconify-icons/material-symbols/edit-outline-rounded';
import deleteIcon from '@iconify-icons/material-symbols/remove-rounded';
import type { Tone } from '../../../shared/theme';
import type { IconSource } from '../../../shared/ui';
import type { ChangeType } from '../model/fileChange';

export const CHANGE_APPEARANCE: Record<ChangeType, { icon: IconSource; tone: Tone }> = {
  add: { icon: addIcon, tone: 'success' },
  edit: { icon: editIcon, tone: 'primary' },
  delete: { icon: deleteIcon, tone: 'error' },
  rename: { icon: renameIcon, tone: 'merged' },
};
