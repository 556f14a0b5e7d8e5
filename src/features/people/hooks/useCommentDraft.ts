import type { RetriableWrite } from '../../../shared/api';
import { useDraft } from '../../../shared/device';
import { decodeMentions, encodeMentions, type CommentDraft } from '../model/mentions';
import { useMentionNames } from './useMentionNames';
import { useResolveIdentityId } from './useResolveIdentityId';

export interface CommentDraftOptions {
  /** Selects the people who are suggested first. A name or a GUID. */
  project: string;
  /** Identifies the unsent text within the organization. */
  draftKey: string;
  /** The Markdown of the comment that is being edited. */
  initialMarkdown?: string;
  /** Sends the comment. If it rejects, the text stays and the error shows beside it. */
  onSubmit: (markdown: string, attemptTimes: number[]) => Promise<unknown>;
}

export function useCommentDraft(options: CommentDraftOptions) {
  const { project, draftKey, initialMarkdown = '', onSubmit } = options;
  const [storedDraft, setStoredDraft] = useDraft<CommentDraft & RetriableWrite>(draftKey);
  const getMentionName = useMentionNames(project, initialMarkdown);
  const resolveIdentityId = useResolveIdentityId();
  const initialDraft = decodeMentions(initialMarkdown, getMentionName);
  const draft = storedDraft ?? initialDraft;

  function setDraft(nextDraft: CommentDraft) {
    setStoredDraft(nextDraft.text === initialDraft.text ? undefined : nextDraft);
  }

  function discardDraft() {
    setStoredDraft(undefined);
  }

  async function submitDraft() {
    const attemptTimes = storedDraft?.attemptTimes ?? [];
    // Stored with the text, so that a retry after a relaunch also knows of this attempt.
    setStoredDraft(storedDraft && { ...storedDraft, attemptTimes: [...attemptTimes, Date.now()] });
    const mentions = await Promise.all(
      draft.mentions
        .filter(({ label }) => draft.text.includes(label))
        .map(async ({ label, identityId }) => ({
          label,
          identityId: await resolveIdentityId(identityId),
        })),
    );
    await onSubmit(encodeMentions({ text: draft.text, mentions }), attemptTimes);
    discardDraft();
  }

  const hasChanges = storedDraft !== undefined;
  const canSubmit = hasChanges && draft.text.trim() !== '';
  return { draft, hasChanges, canSubmit, setDraft, discardDraft, submitDraft };
}
