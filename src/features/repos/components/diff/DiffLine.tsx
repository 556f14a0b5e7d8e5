import { useTranslation } from 'react-i18next';
import { applySpanStyle, CodeLine, MAX_LINE_LENGTH, spanHighlights } from '../../../../shared/code';
import { useLineSpans } from '../../hooks/useLineSpans';
import { findChangedWords } from '../../model/diff/changedWords';
import { getLinePosition, type DiffPosition, type LineRow } from '../../model/diff/diffRow';
import type { FileDiff } from '../../model/diff/fileDiff';
import type { Highlighter } from '../../model/syntax/highlighter';
import type { ReviewProps } from './reviewProps';

const MARKERS = { context: ' ', added: '+', deleted: '−' };

interface DiffLineProps {
  diff: FileDiff;
  row: LineRow;
  highlighters: Record<DiffPosition['side'], Highlighter>;
  onPress?: ReviewProps['onLinePress'];
}

/** An added or a deleted file needs only one gutter. */
export function getLineNumbers(diff: FileDiff, { oldLine, newLine }: Partial<LineRow>) {
  const hasBothSides = diff.oldVersion.lines.length > 0 && diff.newVersion.lines.length > 0;
  return hasBothSides ? [oldLine, newLine] : [oldLine ?? newLine];
}

export function DiffLine({ diff, row, highlighters, onPress }: DiffLineProps) {
  const { t } = useTranslation('repos');
  const { side, line } = getLinePosition(row);
  const { spans, isHighlighted } = useLineSpans(highlighters[side], line - 1);
  const text = highlighters[side].lines[line - 1]?.slice(0, MAX_LINE_LENGTH) ?? '';
  const tint = row.kind === 'context' ? undefined : row.kind;

  return (
    <CodeLine
      lineNumbers={getLineNumbers(diff, row)}
      marker={MARKERS[row.kind]}
      tint={tint}
      // Word emphasis waits for the colors, so that it does not delay the first screen.
      spans={
        tint && isHighlighted
          ? applySpanStyle(spans, findChangedWords(diff, row), spanHighlights[tint])
          : spans
      }
      accessibilityLabel={`${t(`diff.line.${row.kind}`, { line })}: ${text.trim()}`}
      onPress={onPress && (() => onPress({ side, line }, text))}
    />
  );
}
