import { parseLink } from '../../../../shared/navigation/parseLink';

export interface WorkSearch {
  workItemId?: number;
  /** A title matches when it contains all of them. */
  words: string[];
}

/** Nine digits stay within the service's 32-bit ids. */
const NUMBER_PATTERN = /^\d{1,9}$/;
/** Quotes separate words too, because keyboards type either the straight or the curly form. */
const SEPARATOR_PATTERN = /[\s'‘’"“”]+/;

/** `#123` or a link into `organization` selects that item. A bare `123` also searches titles. */
export function parseSearch(searchText: string, organization: string): WorkSearch {
  const link = parseLink(searchText);
  if (link?.kind === 'workItem' && (link.organization ?? organization) === organization) {
    return { workItemId: link.workItemId, words: [] };
  }
  const normalizedText = searchText.normalize('NFKC').trim();
  if (NUMBER_PATTERN.test(normalizedText)) {
    return { workItemId: Number(normalizedText), words: [normalizedText] };
  }
  return { words: searchText.split(SEPARATOR_PATTERN).filter(Boolean) };
}
