import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../../../shared/device';
import { useDisclosure } from '../../../../shared/hooks';
import { MIN_TOUCH_TARGET_DP, typography } from '../../../../shared/theme';
import {
  ConfirmSheet,
  MenuSheet,
  showToast,
  Text,
  Touchable,
  type IconSource,
} from '../../../../shared/ui';
import type { WorkItemDetail, WorkItemRelation } from '../../model/workItem';
import { useRemoveWorkItemRelationMutation } from '../api/relationsApi';

export interface RelationChoice {
  relation: WorkItemRelation;
  label: string;
  caption?: string;
  icon: IconSource;
}

interface RemoveRelationActionProps {
  workItem: WorkItemDetail;
  section: 'attachments' | 'links';
  choices: RelationChoice[];
}

/** The button beside a section's title that asks which relation to remove, and confirms it. */
export function RemoveRelationAction({ workItem, section, choices }: RemoveRelationActionProps) {
  const { t } = useTranslation('workItemDetail');
  const isOffline = useIsOffline();
  const menu = useDisclosure();
  const [choice, setChoice] = useState<RelationChoice>();
  const [removeRelation] = useRemoveWorkItemRelationMutation();
  const { id: workItemId, project } = workItem;
  const title = t(`${section}.remove`);

  return (
    <>
      {choices.length > 0 && (
        <Touchable
          aria-label={title}
          disabled={isOffline}
          style={styles.button}
          onPress={menu.open}
        >
          <Text variant="label" color={isOffline ? 'mutedText' : 'primary'}>
            {t('removal.action')}
          </Text>
        </Touchable>
      )}
      {menu.isOpen && (
        <MenuSheet
          title={title}
          actions={choices.map(candidate => ({
            ...candidate,
            isMutation: true,
            onPress: () => setChoice(candidate),
          }))}
          onClose={menu.close}
        />
      )}
      {choice && (
        <ConfirmSheet
          title={t('removal.title', { name: choice.label })}
          message={t(`${section}.removalMessage`)}
          confirmLabel={t(`${section}.confirmRemoval`)}
          isDestructive
          onConfirm={() =>
            removeRelation({ project, workItemId, relation: choice.relation }).unwrap()
          }
          onConfirmed={() => showToast({ message: t(`${section}.removed`) })}
          onClose={() => setChoice(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overhangs the title's row, so that the row keeps its height.
  button: {
    minWidth: MIN_TOUCH_TARGET_DP,
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
    marginVertical: (typography.caption.lineHeight - MIN_TOUCH_TARGET_DP) / 2,
  },
});
