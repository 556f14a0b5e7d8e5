import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../../shared/device';
import type { Routes } from '../../../shared/navigation/routes';
import { useCommentDraft } from '../../people';
import { useListRepositoriesQuery } from '../../repos';
import { useCreatePullRequestMutation } from '../api/pullRequestsApi';
import {
  normalizeTitle,
  suggestTitle,
  validateCreateForm,
  type CreateForm,
} from '../model/createForm';
import type { PullRequest } from '../model/pullRequest';

/** The form's state. Only the fields that the user changed are stored, as a draft. */
export function useCreateForm(
  params: Routes['PullRequestCreate'],
  onCreated: (pullRequest: PullRequest) => void,
) {
  const { t } = useTranslation('pullRequests');
  const { project } = params;
  const draftKey = ['pullRequests/create', project, params.repository, params.sourceBranch].join(
    '/',
  );
  const [draft, setDraft] = useDraft<Partial<CreateForm>>(draftKey);
  const [showsErrors, setShowsErrors] = useState(false);
  const [createPullRequest] = useCreatePullRequestMutation();

  const repositoriesQuery = useListRepositoriesQuery(project);
  const repositories = repositoriesQuery.currentData?.filter(
    ({ defaultBranch, isDisabled }) => defaultBranch && !isDisabled,
  );
  const idOrName = draft?.repositoryId ?? params.repository;
  const repository = repositories?.find(
    ({ id, name }) => id === idOrName || name === idOrName || repositories.length === 1,
  );
  const sourceBranch = draft?.sourceBranch ?? params.sourceBranch ?? '';
  const values: CreateForm = {
    repositoryId: repository?.id ?? '',
    sourceBranch,
    targetBranch: draft?.targetBranch ?? repository?.defaultBranch ?? '',
    title: draft?.title ?? suggestTitle(sourceBranch),
    reviewers: draft?.reviewers ?? [],
    isDraft: draft?.isDraft ?? false,
  };

  async function sendForm(descriptionMarkdown: string) {
    const pullRequest = await createPullRequest({
      project,
      repository: values.repositoryId,
      sourceBranch,
      targetBranch: values.targetBranch,
      title: normalizeTitle(values.title),
      description: descriptionMarkdown,
      isDraft: values.isDraft,
      reviewerIds: values.reviewers.map(({ id }) => id),
    }).unwrap();
    setDraft(undefined);
    onCreated(pullRequest);
  }

  const description = useCommentDraft({
    project,
    draftKey: `${draftKey}/description`,
    onSubmit: sendForm,
  });
  const errorCodes = validateCreateForm(values, description.draft.text);

  async function submitForm() {
    const hasErrors = Object.values(errorCodes).some(Boolean);
    setShowsErrors(hasErrors);
    if (!hasErrors) {
      await description.submitDraft();
    }
  }

  function discardDraft() {
    setDraft(undefined);
    description.discardDraft();
    setShowsErrors(false);
  }

  function getError(field: keyof typeof errorCodes) {
    const code = errorCodes[field];
    return showsErrors && code ? t(`create.errors.${code}`) : undefined;
  }

  return {
    project,
    values,
    description,
    repository,
    repositories,
    repositoriesQuery,
    hasChanges: draft !== undefined || description.hasChanges,
    setValues: (changes: Partial<CreateForm>) => setDraft({ ...draft, ...changes }),
    getError,
    submitForm,
    discardDraft,
  };
}

export type CreateFormState = ReturnType<typeof useCreateForm>;
