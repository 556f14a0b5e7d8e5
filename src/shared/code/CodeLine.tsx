import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { defineStyles, fonts, spacing, typography } from '../theme';
import { Icon, type IconSource } from '../ui';
import { useCodeLayout } from './CodeLayoutContext';
import { codeColors, lineTints, type LineTint } from './palette';
import { layoutLine, type CodeSpan } from './spans';

/** Room for the truncation mark in either language. */
const TRUNCATION_MARK_COLUMN_COUNT = 32;

interface CodeLineProps {
  /** One entry per gutter. Undefined leaves that gutter blank. */
  lineNumbers: readonly (number | undefined)[];
  spans: readonly CodeSpan[];
  tint?: LineTint;
  /** One character after the gutters, such as a diff's `+`. Pass a space to keep the column. */
  marker?: string;
  /** Drawn in the marker's column, such as the chevron of a group. */
  markerIcon?: IconSource;
  /** Set on a line that expands and collapses a group. */
  isExpanded?: boolean;
  /** Replaces the gutter and the text for a screen reader. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

function renderSpan({ text, isBold, ...colorStyle }: CodeSpan, index: number) {
  if (!isBold && !colorStyle.color && !colorStyle.backgroundColor) {
    return text;
  }
  return (
    <Text key={index} style={[colorStyle, isBold && { fontFamily: fonts.codeBold }]}>
      {text}
    </Text>
  );
}

export function CodeLine(props: CodeLineProps) {
  const { lineNumbers, spans, tint, marker, markerIcon, isExpanded, accessibilityLabel, onPress } =
    props;
  const { t } = useTranslation('code');
  const styles = useStyles();
  const { isWrapped, characterWidth, gutterDigitCount, reportLineWidth } = useCodeLayout();
  const { visibleSpans, omittedCount, columnCount } = layoutLine(spans);

  const gutterText = lineNumbers
    .map(lineNumber => String(lineNumber ?? '').padStart(gutterDigitCount))
    .concat(marker ?? [])
    .join(' ');
  const gutterWidth =
    gutterText.length * characterWidth + spacing.sm + (marker ? spacing.sm : spacing.md);
  const markColumnCount = omittedCount > 0 ? TRUNCATION_MARK_COLUMN_COUNT : 0;
  const textWidth = (columnCount + markColumnCount) * characterWidth + spacing.lg;

  useEffect(() => {
    if (!isWrapped) {
      reportLineWidth(gutterWidth + textWidth);
    }
  }, [isWrapped, reportLineWidth, gutterWidth, textWidth]);

  const lineStyle = [styles.line, tint && { backgroundColor: lineTints[tint] }];
  const content = (
    <>
      <Text style={[styles.gutter, { width: gutterWidth }]}>{gutterText}</Text>
      {markerIcon && (
        <View style={[styles.markerIcon, { width: gutterWidth }]}>
          <Icon source={markerIcon} size={16} fill={codeColors.muted} />
        </View>
      )}
      <Text style={[styles.text, isWrapped ? styles.wrappedText : { width: textWidth }]}>
        {visibleSpans.map(renderSpan)}
        {omittedCount > 0 && (
          <Text style={styles.truncationMark}>{t('truncatedLine', { count: omittedCount })}</Text>
        )}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View accessible testID="code-line" aria-label={accessibilityLabel} style={lineStyle}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      testID="code-line"
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      style={({ pressed }) => [lineStyle, pressed && styles.pressedLine]}
      onPress={() => onPress()}
    >
      {content}
    </Pressable>
  );
}

const useStyles = defineStyles(colors => ({
  line: { flexDirection: 'row' },
  pressedLine: { backgroundColor: lineTints.selected },
  gutter: { ...typography.code, flexShrink: 0, paddingLeft: spacing.sm, color: codeColors.muted },
  markerIcon: { position: 'absolute', alignItems: 'flex-end', padding: 2 },
  text: {
    ...typography.code,
    flexShrink: 0,
    textAlign: 'left',
    writingDirection: 'ltr',
    color: colors.codeForeground,
  },
  wrappedText: { flex: 1, flexShrink: 1, minWidth: 0, paddingRight: spacing.sm },
  truncationMark: { color: codeColors.yellow, backgroundColor: lineTints.warning },
}));
