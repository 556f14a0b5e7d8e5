import addIcon from '@iconify-icons/material-symbols/add-rounded';
import parentIcon from '@iconify-icons/material-symbols/arrow-upward-rounded';
import relatedIcon from '@iconify-icons/material-symbols/link-rounded';
import childIcon from '@iconify-icons/material-symbols/subdirectory-arrow-right-rounded';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { MenuSheet, type MenuAction } from '../../../../shared/ui';
import { LINK_RELATIONS, type LinkType } from '../../model/linkTypes';
import type { WorkItemDetail } from '../../model/workItem';

const LINK_OPTIONS = [
  { linkType: 'child', icon: childIcon },
  { linkType: 'parent', icon: parentIcon },
  { linkType: 'related', icon: relatedIcon },
] as const;

interface LinkTypeSheetProps {
  workItem: WorkItemDetail;
  /** Called when the user wants to link an item that already exists. */
  onSelect: (linkType: LinkType) => void;
  onClose: () => void;
}

export function LinkTypeSheet({ workItem, onSelect, onClose }: LinkTypeSheetProps) {
  const { t } = useTranslation('workItemDetail');
  const navigation = useStackNavigation();
  const { id, project, relations } = workItem;
  const hasParent = relations.some(({ rel }) => rel === LINK_RELATIONS.parent);

  const actions: MenuAction[] = [
    {
      label: t('links.newChild'),
      icon: addIcon,
      onPress: () => navigation.push('WorkItemEditor', { project, parentId: id }),
    },
    ...LINK_OPTIONS.filter(({ linkType }) => linkType !== 'parent' || !hasParent).map(
      ({ linkType, icon }) => ({
        label: t(`links.addExisting.${linkType}`),
        icon,
        onPress: () => onSelect(linkType),
      }),
    ),
  ];

  return <MenuSheet title={t('links.add')} actions={actions} onClose={onClose} />;
}
