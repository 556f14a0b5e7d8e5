function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Returns true when `text` contains every word of `searchText`, ignoring case and spacing. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
