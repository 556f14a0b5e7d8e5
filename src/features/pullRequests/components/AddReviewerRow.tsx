import addReviewerIcon from '@iconify-icons/material-symbols/person-add-outline-rounded';
import { useTranslation } from 'react-i18next';
import type { Identity } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks';
import { ActionRow } from '../../../shared/ui';
import { IdentityPickerSheet } from '../../people';

interface AddReviewerRowProps {
  project: string;
  isPending?: boolean;
  onSelect: (identity: Identity) => void;
}

export function AddReviewerRow({ project, isPending, onSelect }: AddReviewerRowProps) {
  const { t } = useTranslation('pullRequests');
  const sheet = useDisclosure();

  return (
    <>
      <ActionRow
        label={t('actions.addReviewer')}
        icon={addReviewerIcon}
        isPending={isPending}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <IdentityPickerSheet
          title={t('actions.addReviewer')}
          project={project}
          needsIdentityId
          onSelect={onSelect}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
