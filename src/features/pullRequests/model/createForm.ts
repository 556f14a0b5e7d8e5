import type { Identity } from '../../../shared/api';

const MAX_TITLE_LENGTH = 400;
const MAX_DESCRIPTION_LENGTH = 4000;

/** An empty string is a value that has not been chosen. */
export interface CreateForm {
  repositoryId: string;
  sourceBranch: string;
  targetBranch: string;
  title: string;
  reviewers: Identity[];
  isDraft: boolean;
}

/** Turns `feature/wishlist-sharing` into `Wishlist sharing`. */
export function suggestTitle(branchName: string): string {
  const words = branchName.replace(/^.*\//, '').replace(/[-_]+/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** A pasted title can contain line breaks. */
export function normalizeTitle(title: string): string {
  return title.trim().replace(/[\r\n]+/g, ' ');
}

function validateTargetBranch({ sourceBranch, targetBranch }: CreateForm) {
  if (!targetBranch) {
    return 'branchRequired';
  }
  return targetBranch === sourceBranch ? 'sameBranch' : undefined;
}

function validateTitle(title: string) {
  if (!title) {
    return 'titleRequired';
  }
  return title.length > MAX_TITLE_LENGTH ? 'titleTooLong' : undefined;
}

/** Returns an error code for each invalid field. */
export function validateCreateForm(form: CreateForm, description: string) {
  return {
    repository: form.repositoryId ? undefined : 'repositoryRequired',
    sourceBranch: form.sourceBranch ? undefined : 'branchRequired',
    targetBranch: validateTargetBranch(form),
    title: validateTitle(normalizeTitle(form.title)),
    description:
      description.trim().length > MAX_DESCRIPTION_LENGTH ? 'descriptionTooLong' : undefined,
  } as const;
}
