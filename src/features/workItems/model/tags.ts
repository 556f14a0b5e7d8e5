/** Splits at the separators that the service accepts. Tags that differ only in case are one tag. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[;,]/).map(tag => tag.trim());
  const keys = tags.map(tag => tag.toLowerCase());
  return tags.filter((tag, index) => tag !== '' && keys.indexOf(tag.toLowerCase()) === index);
}
