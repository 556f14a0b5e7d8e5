export interface WorkSearch {
  workItemId?: number;
  /** A title matches when it contains all of them. */
  words: string[];
}

/** Nine digits stay within the service's 32-bit ids. */
const REFERENCE_PATTERN = /(?:^(?:AB)?#\s*|\/_workitems\/edit\/)(\d{1,9})(?:$|[/?#])/i;
const NUMBER_PATTERN = /^\d{1,9}$/;
/** Quotes separate words too, because keyboards type either the straight or the curly form. */
const SEPARATOR_PATTERN = /[\s'‘’"“”]+/;

/** `#123` or a pasted link selects that item. A bare `123` also searches titles. */
export function parseSearch(searchText: string): WorkSearch {
  const normalizedText = searchText.normalize('NFKC').trim();
  const referencedId = REFERENCE_PATTERN.exec(normalizedText)?.[1];
  if (referencedId) {
    return { workItemId: Number(referencedId), words: [] };
  }
  if (NUMBER_PATTERN.test(normalizedText)) {
    return { workItemId: Number(normalizedText), words: [normalizedText] };
  }
  return { words: searchText.split(SEPARATOR_PATTERN).filter(Boolean) };
}
