import type { FileChange } from '../fileChange';
import type { FileDiff } from './fileDiff';

type DiffNote =
  | 'timedOut'
  | 'lineEndingsChanged'
  | 'emptyFile'
  | 'sameContent'
  | 'onlyWhitespace'
  | 'onlyEncoding';

/** Returns what the rows of `diff` cannot show by themselves. */
export function getDiffNote(change: FileChange, diff: FileDiff): DiffNote | undefined {
  const { oldVersion, newVersion } = diff;
  if (diff.hasTimedOut) {
    return 'timedOut';
  }
  if (
    oldVersion.lineEnding &&
    newVersion.lineEnding &&
    oldVersion.lineEnding !== newVersion.lineEnding
  ) {
    return 'lineEndingsChanged';
  }
  if (diff.blocks.length > 0) {
    return undefined;
  }
  if (newVersion.lines.length === 0) {
    return 'emptyFile';
  }
  if (change.oldObjectId === change.newObjectId) {
    return 'sameContent';
  }
  const isSameText =
    oldVersion.lacksFinalNewline === newVersion.lacksFinalNewline &&
    oldVersion.lines.every((line, index) => line === newVersion.lines[index]);
  return isSameText ? 'onlyEncoding' : 'onlyWhitespace';
}
