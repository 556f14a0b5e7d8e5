import type { ReactNode } from 'react';
import type { DiffPosition } from '../../model/diff/diffRow';

/** What a code review adds to the diff of one file. */
export interface ReviewProps {
  /** Makes the lines pressable. An unchanged line reports its right side. */
  onLinePress?: (position: DiffPosition, lineText: string) => void;
  /** Lines that stay visible in collapsed context, each with `renderAnnotation` below it. */
  annotatedLines?: readonly DiffPosition[];
  renderAnnotation?: (position: DiffPosition) => ReactNode;
  /** Scrolled to when the file opens. It must be visible: changed, or in `annotatedLines`. */
  initialLine?: DiffPosition;
  /** Scrolls above the first line. */
  header?: ReactNode;
}
