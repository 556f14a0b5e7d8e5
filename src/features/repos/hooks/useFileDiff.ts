import { computeFileDiff } from '../model/diff/fileDiff';
import { createHighlighter } from '../model/syntax/highlighter';
import { useDiffOptions } from './useDiffOptions';

/** A hook of its own, so that React Compiler repeats the comparison only when its inputs change. */
export function useFileDiff(path: string, oldText: string, newText: string) {
  const { ignoresWhitespace } = useDiffOptions();
  const diff = computeFileDiff(oldText, newText, { ignoresWhitespace });
  const highlighters = {
    left: createHighlighter(path, diff.oldVersion.lines),
    right: createHighlighter(path, diff.newVersion.lines),
  };
  return { diff, highlighters };
}
