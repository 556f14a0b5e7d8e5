import removeIcon from '@iconify-icons/material-symbols/close-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Identity } from '../../../../shared/api';
import { spacing } from '../../../../shared/theme';
import { Avatar, IconButton, ListRow, RowGroup } from '../../../../shared/ui';
import type { CreateFormState } from '../../hooks/useCreateForm';
import { AddReviewerRow } from '../AddReviewerRow';

export function ReviewersField({ form }: { form: CreateFormState }) {
  const { t } = useTranslation('pullRequests');
  const { reviewers } = form.values;
  const excludeReviewer = ({ id }: Identity) => reviewers.filter(reviewer => reviewer.id !== id);

  return (
    <RowGroup>
      {reviewers.map(reviewer => (
        <ListRow
          key={reviewer.id}
          title={reviewer.displayName}
          titleVariant="body"
          leading={<Avatar identity={reviewer} size={28} />}
          trailing={
            <IconButton
              icon={removeIcon}
              label={t('create.removeReviewer', { name: reviewer.displayName })}
              color="mutedText"
              onPress={() => form.setValues({ reviewers: excludeReviewer(reviewer) })}
            />
          }
          style={styles.row}
        />
      ))}
      <AddReviewerRow
        project={form.project}
        onSelect={person => form.setValues({ reviewers: [...excludeReviewer(person), person] })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0, paddingLeft: spacing.md, paddingRight: 0 },
});
