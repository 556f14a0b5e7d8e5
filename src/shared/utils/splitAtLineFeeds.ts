/** A final line feed ends the last line and starts no new one. Carriage returns are kept. */
export function splitAtLineFeeds(text: string): string[] {
  const lines = text.split('\n');
  if (lines.at(-1) === '') {
    lines.pop();
  }
  return lines;
}
