/** The mean length of a segment. A file no longer than this is one segment. */
const SEGMENT_LINE_COUNT = 100;
const NO_BLANK_LINE_PENALTY = 1000;

/**
 * Returns where segment `segmentIndex` starts. Tokenizing must start outside any comment or string,
 * and the least indented line that follows a blank one almost always is.
 */
function findSegmentStart(lines: readonly string[], segmentIndex: number): number {
  const lastIndex = segmentIndex * SEGMENT_LINE_COUNT;
  if (segmentIndex === 0 || lastIndex >= lines.length) {
    return Math.min(lastIndex, lines.length);
  }
  let bestIndex = lastIndex;
  let bestCost = Infinity;
  for (let index = lastIndex; index > lastIndex - SEGMENT_LINE_COUNT; index -= 1) {
    const indentation = lines[index]?.search(/\S/) ?? -1;
    const cost = indentation + (lines[index - 1]?.trim() ? NO_BLANK_LINE_PENALTY : 0);
    if (indentation >= 0 && cost < bestCost) {
      bestIndex = index;
      bestCost = cost;
    }
  }
  return bestIndex;
}

/** Returns the lines to tokenize together with the one at `lineIndex`. `end` is exclusive. */
export function findSegment(lines: readonly string[], lineIndex: number) {
  const segmentIndex = Math.floor(lineIndex / SEGMENT_LINE_COUNT);
  const boundary = findSegmentStart(lines, segmentIndex + 1);
  return lineIndex < boundary
    ? { start: findSegmentStart(lines, segmentIndex), end: boundary }
    : { start: boundary, end: findSegmentStart(lines, segmentIndex + 2) };
}
