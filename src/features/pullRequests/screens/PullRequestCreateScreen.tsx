import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme';
import {
  Button,
  FormContent,
  MutationButton,
  RowGroup,
  Screen,
  showErrorToast,
  showToast,
  SwitchRow,
  Text,
  TextField,
} from '../../../shared/ui';
import { CommentInput } from '../../people';
import { isDuplicatePullRequestError } from '../api/pullRequestRequests';
import { BranchField, RepositoryField } from '../components/create/BranchFields';
import { ReviewersField } from '../components/create/ReviewersField';
import { useCreateForm } from '../hooks/useCreateForm';
import { getDetailParams } from '../model/detailParams';
import type { PullRequest } from '../model/pullRequest';

export function PullRequestCreateScreen({ route, navigation }: ScreenProps<'PullRequestCreate'>) {
  const { t } = useTranslation(['pullRequests', 'common']);

  function handleCreated(pullRequest: PullRequest) {
    // The user can leave while the request is pending.
    if (navigation.isFocused()) {
      navigation.replace('PullRequestDetail', getDetailParams(pullRequest));
    }
  }

  function handleError(error: unknown, retrySubmit: () => void) {
    if (isDuplicatePullRequestError(error)) {
      showToast({ tone: 'error', message: t('create.errors.duplicate') });
    } else {
      showErrorToast(error, retrySubmit);
    }
  }

  const form = useCreateForm(route.params, handleCreated);

  return (
    <Screen
      title={t('create.title')}
      headerLeft={<Button label={t('common:cancel')} variant="text" onPress={navigation.goBack} />}
      headerRight={
        <MutationButton
          label={t('create.submit')}
          variant="text"
          onPress={form.submitForm}
          onError={handleError}
        />
      }
    >
      <FormContent>
        <RepositoryField form={form} />
        <BranchField form={form} field="sourceBranch" />
        <BranchField form={form} field="targetBranch" />
        <TextField
          label={t('create.titleField')}
          value={form.values.title}
          error={form.getError('title')}
          onChangeText={title => form.setValues({ title })}
        />
        <View style={styles.field}>
          <Text variant="label">{t('detail.description')}</Text>
          <CommentInput
            label={t('detail.description')}
            placeholder={t('create.descriptionHint')}
            project={form.project}
            draft={form.description.draft}
            isExpanded
            onChange={form.description.setDraft}
          />
          {form.getError('description') !== undefined && (
            <Text role="alert" variant="bodySmall" color="error">
              {form.getError('description')}
            </Text>
          )}
        </View>
        <View style={styles.field}>
          <Text variant="label">{t('reviewers.title')}</Text>
          <ReviewersField form={form} />
        </View>
        <RowGroup>
          <SwitchRow
            label={t('create.isDraft')}
            caption={t('create.isDraftCaption')}
            value={form.values.isDraft}
            onChange={isDraft => form.setValues({ isDraft })}
          />
        </RowGroup>
        {form.hasChanges && (
          <Button label={t('create.discard')} variant="text" onPress={form.discardDraft} />
        )}
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
