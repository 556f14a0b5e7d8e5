import type { Identity } from '../../../shared/api';
import { MENTION_PATTERN } from '../../../shared/richText/markdown';

/** A comment as the user edits it: `text` shows each mention as `@` and its label. */
export interface CommentDraft {
  text: string;
  mentions: { label: string; identityId: string }[];
}

/** The `@name` that the user is typing. The indexes delimit it in the draft's text. */
export interface MentionQuery {
  searchText: string;
  startIndex: number;
  endIndex: number;
}

/** An `@` that is not part of an email address, followed by at most two words. */
const MENTION_QUERY_PATTERN = /(?<![\w.])@((?:[^\s@]+(?: [^\s@]*)?)?)$/;
const CODE_PATTERN = /```[^]*?```|`[^`\n]+`/;
/** Continues a name in Latin, Greek or Cyrillic script. CJK text follows a name with no space. */
const NAME_CHARACTER_PATTERN = /[\w\u00c0-\u052f]/;

function escapeRegExp(text: string): string {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
}

/** Returns a label that no other person in `mentions` has. */
function createLabel(mentions: CommentDraft['mentions'], identityId: string, name: string): string {
  const isTaken = (label: string) =>
    mentions.some(mention => mention.label === label && mention.identityId !== identityId);
  let label = name;
  for (let ordinal = 2; isTaken(label); ordinal += 1) {
    label = `${name} (${ordinal})`;
  }
  return label;
}

/** Returns the distinct identity ids that `markdown` mentions, in lower case. */
export function findMentionedIds(markdown: string): string[] {
  const ids = Array.from(markdown.matchAll(MENTION_PATTERN), ([, id = '']) => id.toLowerCase());
  return [...new Set(ids)].sort();
}

export function findMentionQuery(draft: CommentDraft, cursorIndex: number): MentionQuery | null {
  const match = MENTION_QUERY_PATTERN.exec(draft.text.slice(0, cursorIndex));
  if (!match || draft.mentions.some(({ label }) => draft.text.startsWith(label, match.index + 1))) {
    return null;
  }
  const [queryText, searchText = ''] = match;
  return { searchText, startIndex: match.index, endIndex: match.index + queryText.length };
}

export function insertMention(
  { text, mentions }: CommentDraft,
  query: MentionQuery,
  { id: identityId, displayName }: Pick<Identity, 'id' | 'displayName'>,
): CommentDraft {
  const label = createLabel(mentions, identityId, displayName);
  const followingText = text.slice(query.endIndex).replace(/^ /, '');
  return {
    text: `${text.slice(0, query.startIndex)}@${label} ${followingText}`,
    mentions: [...mentions, { label, identityId }],
  };
}

/** Returns the Markdown to send, with `@<identity id>` for each mention outside code. */
export function encodeMentions({ text, mentions }: CommentDraft): string {
  const idByText = new Map(mentions.map(({ label, identityId }) => [`@${label}`, identityId]));
  const alternatives = [...idByText.keys()]
    .sort((left, right) => right.length - left.length)
    .map(mentionText => `${escapeRegExp(mentionText)}(?!${NAME_CHARACTER_PATTERN.source})`);
  const pattern = new RegExp([CODE_PATTERN.source, ...alternatives].join('|'), 'g');

  return text.trim().replace(pattern, match => {
    const identityId = idByText.get(match);
    return identityId ? `@<${identityId}>` : match;
  });
}

/** The inverse of `encodeMentions`, for editing a sent comment. */
export function decodeMentions(
  markdown: string,
  getMentionName: (identityId: string) => string,
): CommentDraft {
  const mentions: CommentDraft['mentions'] = [];
  const pattern = new RegExp(`${CODE_PATTERN.source}|${MENTION_PATTERN.source}`, 'gi');
  const text = markdown.replace(pattern, (match, id: string | undefined, offset: number) => {
    if (!id) {
      return match;
    }
    const identityId = id.toLowerCase();
    const label = createLabel(mentions, identityId, getMentionName(identityId));
    mentions.push({ label, identityId });
    const needsSeparator = NAME_CHARACTER_PATTERN.test(markdown.charAt(offset + match.length));
    return needsSeparator ? `@${label} ` : `@${label}`;
  });
  return { text, mentions };
}
