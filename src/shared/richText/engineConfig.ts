import type { MixedStyleDeclaration, TRenderEngineConfig } from '@native-html/render';
import { darkColors, fonts, lightColors, spacing, typography, type Colors } from '../theme';
import { normalizeDocument } from './normalizeDocument';

const BOLD = { fontFamily: fonts.semiBold };
const ITALIC = { fontFamily: fonts.italic };
const UNDERLINE: MixedStyleDeclaration = { textDecorationLine: 'underline' };
const STRIKETHROUGH: MixedStyleDeclaration = { textDecorationLine: 'line-through' };
const BLOCK_MARGINS = { marginTop: spacing.ms, marginBottom: spacing.ms };
const HEADING_MARGINS = { marginTop: spacing.lg, marginBottom: spacing.xs };
const MINOR_HEADING = { ...typography.rowTitle, ...HEADING_MARGINS };
const LIST = { marginTop: spacing.xxs, marginBottom: spacing.xxs, paddingLeft: spacing.xl };

function createEngineConfig(colors: Colors): TRenderEngineConfig {
  const inlineCode = {
    fontFamily: fonts.code,
    fontSize: typography.bodySmall.fontSize,
    backgroundColor: colors.surfaceVariant,
  };

  return {
    // Authors' colors can be unreadable on a theme, and `fontWeight` would leave the bundled fonts.
    enableCSSInlineProcessing: false,
    enableUserAgentStyles: false,
    ignoredDomTags: ['colgroup', 'head', 'script', 'style', 'svg', 'template', 'title'],
    domVisitors: { onDocument: normalizeDocument },
    systemFonts: Object.values(fonts),
    baseStyle: { ...typography.body, color: colors.text },
    tagsStyles: {
      a: { ...UNDERLINE, color: colors.primary },
      b: BOLD,
      strong: BOLD,
      dt: BOLD,
      em: ITALIC,
      i: ITALIC,
      u: UNDERLINE,
      ins: UNDERLINE,
      del: STRIKETHROUGH,
      s: STRIKETHROUGH,
      strike: STRIKETHROUGH,
      mark: { backgroundColor: colors.warningContainer },
      code: inlineCode,
      kbd: inlineCode,
      h1: { ...typography.title, ...HEADING_MARGINS },
      h2: { ...typography.heading, ...HEADING_MARGINS, fontSize: 17 },
      h3: MINOR_HEADING,
      h4: MINOR_HEADING,
      h5: MINOR_HEADING,
      h6: MINOR_HEADING,
      p: BLOCK_MARGINS,
      pre: { ...BLOCK_MARGINS, whiteSpace: 'pre' },
      table: { ...typography.bodySmall, ...BLOCK_MARGINS },
      th: BOLD,
      ol: LIST,
      ul: LIST,
      dd: { marginLeft: spacing.xl },
      hr: { ...BLOCK_MARGINS, height: 1, backgroundColor: colors.outline },
      blockquote: {
        ...BLOCK_MARGINS,
        paddingLeft: spacing.md,
        borderLeftWidth: 3,
        borderLeftColor: colors.outline,
        color: colors.mutedText,
      },
    },
    classesStyles: {
      bold: BOLD,
      italic: ITALIC,
      underline: UNDERLINE,
      strikethrough: STRIKETHROUGH,
      mention: { ...BOLD, color: colors.primary },
      taskList: { listStyleType: 'none', paddingLeft: 0 },
      firstChild: { marginTop: 0 },
      lastChild: { marginBottom: 0 },
    },
  };
}

export const lightEngineConfig = createEngineConfig(lightColors);
export const darkEngineConfig = createEngineConfig(darkColors);
